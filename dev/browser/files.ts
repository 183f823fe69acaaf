import type { FileExchange } from '@/services/interfaces/file-exchange';

import { memoryFiles } from '../stand-ins/memory-files';

/** Sharing downloads the file, and picking opens the browser's file dialog. */
export function browserFiles(): FileExchange {
  const files = memoryFiles();
  return {
    ...files,
    async share(name) {
      const href = URL.createObjectURL(new Blob([files.cache.get(name) ?? '']));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    pick: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
  };
}
