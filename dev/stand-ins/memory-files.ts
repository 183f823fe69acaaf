import type { FileExchange, FileKind, PickedFile } from '@/services/interfaces/file-exchange';

export type MemoryFiles = FileExchange & {
  cache: Map<string, string>;
  shared: { name: string; kind: FileKind; text: string }[];
  /** Sets what the user picks next. */
  offer(text: string, sizeBytes?: number): void;
};

export function memoryFiles(): MemoryFiles {
  let offered: PickedFile | null = null;
  const files: MemoryFiles = {
    cache: new Map(),
    shared: [],
    offer(text, sizeBytes = text.length) {
      offered = { name: 'picked', sizeBytes, readText: async () => text };
    },
    async write(name, pieces) {
      let text = '';
      for await (const piece of pieces) text += piece;
      files.cache.set(name, text);
      return name;
    },
    async share(name, kind) {
      files.shared.push({ name, kind, text: files.cache.get(name) ?? '' });
    },
    pick: async () => offered,
    removeAll: async () => files.cache.clear(),
  };
  return files;
}
