import { DAY_MS } from '@/lib/time/units';

import type { Difficulty, UnlockClocks } from './settings';

const HIGH_OPENS_AFTER_DAYS = 30;

/** The days under High after which each of the Vault's tools opens. */
export const TOOL_OPENS_AFTER_DAYS = { history: 0, 'next-move': 7, replay: 14, rings: 30 } as const;
export type VaultTool = keyof typeof TOOL_OPENS_AFTER_DAYS;
export const VAULT_TOOLS = Object.keys(TOOL_OPENS_AFTER_DAYS) as VaultTool[];

function daysLeft(goalDays: number, elapsedMs: number): number {
  return Math.max(0, goalDays - Math.floor(Math.max(0, elapsedMs) / DAY_MS));
}

export function daysUntilHigh({ recordingStartedAt }: UnlockClocks, now: number): number {
  return daysLeft(HIGH_OPENS_AFTER_DAYS, now - (recordingStartedAt ?? now));
}

export function timeUnderHighMs({ earlierHighMs, highSince }: UnlockClocks, now: number): number {
  return earlierHighMs + Math.max(0, now - (highSince ?? now));
}

export function daysUntilTool(tool: VaultTool, clocks: UnlockClocks, now: number): number {
  return daysLeft(TOOL_OPENS_AFTER_DAYS[tool], timeUnderHighMs(clocks, now));
}

/** The clocks after choosing a difficulty. Time under High adds up across switches. */
export function clocksUnder(difficulty: Difficulty, clocks: UnlockClocks, now: number): UnlockClocks {
  const { recordingStartedAt, earlierHighMs, highSince } = clocks;
  if (difficulty === 'high') return { recordingStartedAt, earlierHighMs, highSince: highSince ?? now };
  return { recordingStartedAt, earlierHighMs: timeUnderHighMs(clocks, now), highSince: null };
}
