import { type AreaShape, keyOf, mapRings, type Ring, signedArea } from './shapes';

/** In square degrees: about half a hectare. */
const LARGEST_SPUR = 5e-7;

/**
 * Cuts off the tiny loops where a ring returns to a corner that it has passed, as it does along a breakwater narrower
 * than the grid. Simplifying would keep every one of them, and draw it as a stray line.
 */
export function withoutSpurs(shape: AreaShape): AreaShape {
  return mapRings(shape, (ring) => {
    const kept: Ring = [];
    const placeInKept = new Map<string, number>();
    for (const corner of ring) {
      const earlier = placeInKept.get(keyOf(corner));
      if (earlier !== undefined && Math.abs(signedArea([...kept.slice(earlier), corner])) < LARGEST_SPUR) {
        for (const cut of kept.splice(earlier)) placeInKept.delete(keyOf(cut));
      }
      placeInKept.set(keyOf(corner), kept.length);
      kept.push(corner);
    }
    // An islet is itself a tiny loop.
    return kept.length > 1 ? kept : ring;
  });
}
