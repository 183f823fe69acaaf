import type { Position } from 'geojson';
import { PbfWriter } from 'pbf';

import type { AreaShapes } from '@/lib/areas/area';
import { type BoxedRecord, packBoxTable } from '@/lib/areas/box-table';
import { UNITS_PER_DEGREE } from '@/lib/areas/outline';

import { type Piece, piecesOf, type Ring, withoutRepeats } from './shapes';

/** Shorter runs make a lookup decode less, and the file larger. */
const EDGES_PER_RUN = 32;

/** Packs every given shape into the bytes that `openAreaLookup` reads. */
export function packLookup(shapes: AreaShapes): Uint8Array {
  const polygons = shapes.features.flatMap(({ properties, geometry }) =>
    piecesOf(geometry).map((piece) => packPolygon(properties.code, piece)),
  );
  return packBoxTable(polygons).bytes;
}

function packPolygon(code: string, piece: Piece): BoxedRecord {
  const outline = packBoxTable(piece.map(inGridUnits).flatMap(runsOf).map(packRun));
  const writer = new PbfWriter();
  writer.writeString(code);
  writer.writeBytes(outline.bytes);
  return { box: outline.box, bytes: writer.finish() };
}

export function inGridUnits(ring: Ring): Ring {
  return withoutRepeats(ring.map((position) => position.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE))));
}

/** Each run starts at the position where the one before it ends. */
function runsOf(ring: Ring): Position[][] {
  const runs: Position[][] = [];
  for (let start = 0; start < ring.length - 1; start += EDGES_PER_RUN) {
    runs.push(ring.slice(start, start + EDGES_PER_RUN + 1));
  }
  return runs;
}

function packRun(run: Position[]): BoxedRecord {
  const writer = new PbfWriter();
  run.forEach(([x, y], i) => {
    const [fromX, fromY] = i === 0 ? [0, 0] : run[i - 1];
    writer.writeSVarint(x - fromX);
    writer.writeSVarint(y - fromY);
  });
  const xs = run.map(([x]) => x);
  const ys = run.map(([, y]) => y);
  return { box: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)], bytes: writer.finish() };
}
