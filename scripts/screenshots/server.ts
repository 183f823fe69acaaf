import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const PORT = 8097;
const START_LIMIT_SECONDS = 300;

/** Runs `npm run dev` until this process exits, and gives its address once it answers. */
export async function startWorkbench(): Promise<string> {
  const server = spawn('npm', ['run', '-s', 'dev', '--', '--port', String(PORT)], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, BROWSER: 'none' },
  });
  server.unref();
  process.on('exit', () => {
    if (server.pid && server.exitCode === null) process.kill(-server.pid);
  });

  const url = `http://localhost:${PORT}`;
  for (let second = 0; second < START_LIMIT_SECONDS && server.exitCode === null; second++) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return url;
    await sleep(1000);
  }
  throw new Error('The workbench did not start.');
}
