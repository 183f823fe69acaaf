import path from 'node:path';

/** A path in the folder of real places and journeys, which is other people's data and is kept outside the project. */
export function casePath(...names) {
  if (!process.env.CASES_DIR) throw new Error('Set CASES_DIR to the folder that holds places.csv and journeys/.');
  return path.resolve(process.env.CASES_DIR, ...names);
}
