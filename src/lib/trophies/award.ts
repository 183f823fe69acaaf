import type { Difficulty } from '@/lib/settings/settings';

export type Award = { trophyId: string; difficulty: Difficulty; earnedAt: number };
