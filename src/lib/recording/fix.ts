import type { Point } from '@/lib/geo/point';

/** A position as the phone reports it. */
export type Fix = Point & { time: number; accuracyMetres: number | null };

/** A fix that passed the filters, with the municipality that it lies in. */
export type PlacedFix = Point & { time: number; accuracyMetres: number; areaCode: string | null };
