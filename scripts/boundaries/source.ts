import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** A folder or an address that holds `01.json` to `47.json`, and the SHA-256 of those files joined in order. */
export type Source = { location: string; sha256: string };

const PINNED_ADDRESS =
  'https://raw.githubusercontent.com/ricewin/simplify-japan-geojson/23a151d1685ea8ac335c224ecf1a5afbf5e6f92e/TopoJson';
const PINNED_SHA256 = '7edca7221fcaaa563ee66dc94be3300c43ba7520a87f443b656c027f6c176f54';

export const SOURCE_FILES = Array.from({ length: 47 }, (_, i) => `${String(i + 1).padStart(2, '0')}.json`);
/** Counted from the last byte that arrived, so that a slow connection still finishes. */
const STALL_SECONDS = 15;

export function officialSource(): Source {
  return { location: process.env.BOUNDARIES_SOURCE || PINNED_ADDRESS, sha256: PINNED_SHA256 };
}

export async function loadSource({ location, sha256 }: Source, stallSeconds = STALL_SECONDS): Promise<Buffer[]> {
  const files = await (/^https?:\/\//.test(location) ? download(location, stallSeconds) : readFolder(location)).catch(
    (error: Error) => {
      throw unusable(location, reasonOf(error));
    },
  );
  const found = hash('sha256', Buffer.concat(files));
  if (found !== sha256) throw unusable(location, `they are corrupt or changed (SHA-256 ${found}, not ${sha256})`);
  return files;
}

function readFolder(folder: string): Promise<Buffer[]> {
  return Promise.all(SOURCE_FILES.map((name) => readFile(path.join(folder, name))));
}

async function download(address: string, stallSeconds: number): Promise<Buffer[]> {
  const requests = new AbortController();
  const stall = setTimeout(
    () => requests.abort(new Error(`the download stalled for ${stallSeconds} s`)),
    stallSeconds * 1000,
  );

  async function downloadFile(name: string): Promise<Buffer> {
    const response = await fetch(`${address.replace(/\/$/, '')}/${name}`, { signal: requests.signal });
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status} for ${name}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      stall.refresh();
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  try {
    return await Promise.all(SOURCE_FILES.map(downloadFile));
  } finally {
    clearTimeout(stall);
    requests.abort();
  }
}

/** `fetch` says only that it failed, and keeps the reason in the cause. */
function reasonOf(error: Error): string {
  return (error.cause as Error | undefined)?.message || error.message;
}

function unusable(location: string, reason: string): Error {
  return new Error(
    `Could not get the boundary files from ${location}: ${reason}. ` +
      'Try again, or set BOUNDARIES_SOURCE to a folder or address that holds 01.json to 47.json.',
  );
}
