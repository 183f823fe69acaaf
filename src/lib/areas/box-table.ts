import Flatbush from 'flatbush';

export type ReadBytes = (offset: number, length: number) => Uint8Array;

/** West, south, east and north, as whole numbers. */
type Box = [number, number, number, number];
export type BoxedRecord = { box: Box; bytes: Uint8Array };

/** Records that are found by their boxes and read one at a time. */
export type BoxTable = {
  /** The numbers of the records whose boxes touch this one, always in the same order. */
  search(west: number, south: number, east: number, north: number): number[];
  record(id: number): Uint8Array;
};

/** Half of Flatbush's default: with no JIT, comparing boxes costs more than a deeper tree. */
const BOXES_PER_NODE = 8;
const WORD_BYTES = Uint32Array.BYTES_PER_ELEMENT;
const HEADER_BYTES = 2 * WORD_BYTES;

/** Lays out the size of the index, the number of records, the index, where each record starts, and the records. */
export function packBoxTable(records: BoxedRecord[]): BoxedRecord {
  const index = new Flatbush(records.length, BOXES_PER_NODE, Int32Array);
  for (const { box } of records) index.add(...box);
  index.finish();

  const starts = [HEADER_BYTES + index.data.byteLength + (records.length + 1) * WORD_BYTES];
  records.forEach(({ bytes }, id) => starts.push(starts[id] + bytes.length));

  return {
    box: [index.minX, index.minY, index.maxX, index.maxY],
    bytes: joinBytes([
      new Uint8Array(Uint32Array.of(index.data.byteLength, records.length).buffer),
      new Uint8Array(index.data),
      new Uint8Array(Uint32Array.from(starts).buffer),
      ...records.map(({ bytes }) => bytes),
    ]),
  };
}

export function openBoxTable(read: ReadBytes): BoxTable {
  // Typed arrays need aligned memory, which only a copy is sure to be.
  const copy = (offset: number, length: number): ArrayBuffer => new Uint8Array(read(offset, length)).buffer;

  const [indexBytes, count] = new Uint32Array(copy(0, HEADER_BYTES));
  const index = Flatbush.from(copy(HEADER_BYTES, indexBytes));
  const starts = new Uint32Array(copy(HEADER_BYTES + indexBytes, (count + 1) * WORD_BYTES));

  return {
    search: (west, south, east, north) => index.search(west, south, east, north),
    record: (id) => read(starts[id], starts[id + 1] - starts[id]),
  };
}

function joinBytes(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
