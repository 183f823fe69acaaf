export type FileKind = 'csv' | 'geojson' | 'backup';

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

/** How files leave and enter the app. */
export type FileExchange = {
  /** Writes the pieces as one UTF-8 file in the cache and gives its address. A failed write leaves no file. */
  write(name: string, pieces: AsyncIterable<string>): Promise<string>;
  /** Opens the share sheet and resolves when it closes. Neither platform says whether the user cancelled. */
  share(uri: string, kind: FileKind): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes every exported file, and every copy of a picked one. */
  removeAll(): Promise<void>;
};
