import { z } from 'zod';

import { APPEARANCE_OPTIONS } from '@/lib/appearance/options';
import { AREA_LEVELS } from '@/lib/areas/area';
import type { Session } from '@/lib/recording/session';
import { DEFAULT_SETTINGS, DIFFICULTIES, LANGUAGE_CHOICES } from '@/lib/settings/settings';

export const BACKUP_FORMAT = 'machizome-backup';

/** Raise it when an older release could misread the file. Every earlier version has to stay readable. */
export const FORMAT_VERSION = 1;

/** The range that every screen and export can write as a date. */
const EARLIEST_TIME = Date.UTC(1000, 0, 1);
const LATEST_TIME = Date.UTC(9999, 0, 1);

function isTime(value: unknown): value is number {
  return typeof value === 'number' && value >= EARLIEST_TIME && value <= LATEST_TIME;
}

const time = z.number().refine(isTime);

/** What every version begins with. */
export const labelSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

/** A choice that only a later release offers becomes the default, and does not cost the user their history. */
const preferencesSchema = z.object({
  theme: z.enum([...APPEARANCE_OPTIONS.theme, 'system']).catch(DEFAULT_SETTINGS.theme),
  uiStyle: z.enum(APPEARANCE_OPTIONS.uiStyle).catch(DEFAULT_SETTINGS.uiStyle),
  mapStyle: z.enum(APPEARANCE_OPTIONS.mapStyle).catch(DEFAULT_SETTINGS.mapStyle),
  visitColor: z.enum(APPEARANCE_OPTIONS.visitColor).catch(DEFAULT_SETTINGS.visitColor),
  difficulty: z.enum(DIFFICULTIES).catch(DEFAULT_SETTINGS.difficulty),
  language: z.enum(LANGUAGE_CHOICES).catch(DEFAULT_SETTINGS.language),
  mapLevel: z.enum(AREA_LEVELS).catch(DEFAULT_SETTINGS.mapLevel),
});

export const contentSchema = z.object({
  createdAt: time,
  recordingStartedAt: time.nullable(),
  highMs: z.number().nonnegative(),
  preferences: preferencesSchema,
  windows: z.array(z.object({ start: time, end: time.nullable(), stoppedAt: time.nullable() })),
  awards: z.array(z.object({ trophyId: z.string(), difficulty: z.enum(DIFFICULTIES), earnedAt: time })),
  sessions: z.custom<unknown[]>(Array.isArray),
});

export type SessionRow = [
  areaCode: string,
  start: number,
  end: number,
  source: Session['source'],
  transit: boolean,
  isBoundaryEnd: boolean,
];

/** Plain checks, because with no JIT a schema would make reading a long history several times slower. */
export function isSessionRow(row: unknown): row is SessionRow {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    isTime(row[1]) &&
    isTime(row[2]) &&
    (row[3] === 'auto' || row[3] === 'manual') &&
    typeof row[4] === 'boolean' &&
    typeof row[5] === 'boolean'
  );
}
