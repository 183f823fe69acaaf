import 'dayjs/locale/ja';

import { areaName, areaOf } from '@/lib/areas/catalogue';
import type { Language } from '@/lib/settings/settings';
import type { StayProgress } from '@/lib/tiers/open-session';
import { japanClock, japanDay } from '@/lib/time/japan';
import { MINUTE_MS } from '@/lib/time/units';

import { translator } from './i18n';

/** Hours read better than days until the longest tier, 72 hours, is well past. */
const DAYS_FROM_HOURS = 100;
const GROUPED = new Intl.NumberFormat('en-US');

type DateStyle = 'date' | 'day' | 'month' | 'time' | 'dateTime';

export type Formats = {
  number(value: number): string;
  fraction(have: number, total: number): string;
  percent(have: number, total: number): string;
  duration(ms: number): string;
  /** In Japan time, wherever the phone is. */
  date(time: number, style?: DateStyle): string;
  timeSpan(start: number, end: number | null): string;
  nextTier(progress: StayProgress): string;
  area(code: string): string;
  /** The reading in Japanese, and the Japanese name in English. */
  otherName(code: string): string;
  prefectureOf(code: string): string;
};

export function formatsFor(language: Language): Formats {
  const t = translator(language);
  const number = (value: number): string => GROUPED.format(value);
  const date = (time: number, style: DateStyle = 'date'): string =>
    japanClock(time)
      .locale(language)
      .format(t(`formats.${style}`));
  const area = (code: string): string => areaName(areaOf(code), language);

  function duration(ms: number): string {
    const minutes = Math.floor(ms / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    if (minutes === 0) return t('formats.underAMinute');
    const part = (unit: 'days' | 'hours' | 'minutes', value: number): string[] =>
      value > 0 ? [t(`formats.${unit}`, { value: number(value) })] : [];
    const parts =
      hours < DAYS_FROM_HOURS
        ? [...part('hours', hours), ...part('minutes', minutes % 60)]
        : [...part('days', Math.floor(hours / 24)), ...part('hours', hours % 24)];
    return parts.join(t('formats.unitSeparator'));
  }

  function timeSpan(start: number, end: number | null): string {
    const from = date(start, 'time');
    if (end === null) return t('formats.span', { from, to: t('common.now') });
    const endDay = japanDay(end) === japanDay(start) ? '' : `${date(end, 'day')} `;
    return t('formats.span', { from, to: endDay + date(end, 'time') });
  }

  function nextTier({ tier, next }: StayProgress): string {
    if (!next) return t('map.topTier');
    const time = duration(Math.ceil(next.remainingMs / MINUTE_MS) * MINUTE_MS);
    if (!tier) return t('map.toCount', { time });
    return t('map.toTier', { time, tier: t(`tiers.${next.tier}`).toLowerCase() });
  }

  return {
    number,
    fraction: (have, total) => `${number(have)} / ${number(total)}`,
    percent: (have, total) => `${((have / total) * 100).toFixed(1)}%`,
    duration,
    date,
    timeSpan,
    nextTier,
    area,
    otherName: (code) => (language === 'ja' ? areaOf(code).nameKana : areaOf(code).nameJa),
    prefectureOf: (code) => area(areaOf(code).prefCode),
  };
}
