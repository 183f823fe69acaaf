import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from 'playwright-core';

import { runCommand } from '../../dev/cli/command';
import { firstDay } from './first-day';
import { firstMonth } from './first-month';
import { startWorkbench } from './server';
import { tenYears } from './ten-years';
import { newUser } from './user';
import { VARIANTS, type Variant } from './variants';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = folders.flatMap((folder) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)),
  );
  const found = candidates.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH.');
  return found;
}

async function tour(browser: Browser, url: string, variant: Variant): Promise<void> {
  const folder = path.join('screenshots', variant.name);
  rmSync(folder, { recursive: true, force: true });
  const user = await newUser(browser, url, variant, folder);
  try {
    for (const part of [firstDay, firstMonth, tenYears]) await part(user);
  } catch (error) {
    await user.page.screenshot({ path: path.join(folder, 'stuck.png') });
    user.errors.push(String(error));
  }
  await user.page.close();
  if (user.errors.length > 0) throw new Error(`${variant.name}:\n${[...new Set(user.errors)].join('\n')}`);
  console.log(`${folder}: no console errors`);
}

/** `npm run screenshots -- [VARIANT…] [--url ADDRESS]`. With an address, it uses a workbench that is running already. */
runCommand(async () => {
  const { positionals: names, values } = parseArgs({ options: { url: { type: 'string' } }, allowPositionals: true });
  const variants = VARIANTS.filter(({ name }) => names.length === 0 || names.includes(name));
  if (variants.length < names.length)
    throw new Error(`The variants are ${VARIANTS.map(({ name }) => name).join(', ')}.`);

  // Software WebGL, for the map on a machine with no GPU.
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
  try {
    const url = values.url ?? (await startWorkbench());
    for (const variant of variants) await tour(browser, url, variant);
  } finally {
    await browser.close();
  }
});
