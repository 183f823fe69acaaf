import type { Trophy } from '../trophy';

/** Coming back: on other days, in other seasons and in other years. */
export const RETURNS: Trophy[] = [
  {
    id: 'welcome-back',
    difficulty: 'high',
    name: { ja: 'また来たよ', en: 'Back Again' },
    description: {
      ja: '同じ市区町村を、日を変えて3回訪れる。合計1時間以上を過ごしたまちが対象で、滞在が最も長いまちは除く。',
      en: 'Arrive in one municipality on 3 different days. It needs 1 hour of stay in total, and cannot be where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'days', amount: 3, among: 'away' },
  },
  {
    id: 'regular',
    difficulty: 'high',
    name: { ja: '常連さん', en: 'The Regular' },
    description: {
      ja: '同じ市区町村を、日を変えて30回訪れる。合計1時間以上を過ごしたまちが対象で、滞在が最も長いまちは除く。',
      en: 'Arrive in one municipality on 30 different days. It needs 1 hour of stay in total, and cannot be where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'days', amount: 30, among: 'away' },
    unlocks: 'lantern',
  },
  {
    id: 'hundred-visits',
    difficulty: 'high',
    name: { ja: 'お百度参り', en: 'A Hundred Visits' },
    description: {
      ja: '同じ市区町村を、日を変えて100回訪れる。合計1時間以上を過ごしたまちが対象で、滞在が最も長いまちは除く。',
      en: 'Arrive in one municipality on 100 different days. It needs 1 hour of stay in total, and cannot be where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'days', amount: 100, among: 'away' },
  },
  {
    id: 'familiar-face',
    difficulty: 'high',
    name: { ja: '顔なじみ', en: 'A Familiar Face' },
    description: {
      ja: '20の市区町村を、それぞれ日を変えて5回訪れる。合計1時間以上を過ごしたまちが対象。',
      en: 'Arrive in each of 20 municipalities on 5 different days. Each needs 1 hour of stay in total.',
    },
    rule: { type: 'many-towns', measure: 'days', amount: 5, count: 20 },
  },
  {
    id: 'migrating-bird',
    difficulty: 'high',
    name: { ja: '渡り鳥', en: 'Bird of Passage' },
    description: {
      ja: '100の市区町村を、それぞれ日を変えて2回訪れる。合計1時間以上を過ごしたまちが対象。',
      en: 'Arrive in each of 100 municipalities on 2 different days. Each needs 1 hour of stay in total.',
    },
    rule: { type: 'many-towns', measure: 'days', amount: 2, count: 100 },
  },
  {
    id: 'four-seasons',
    difficulty: 'high',
    name: { ja: '春夏秋冬', en: 'Four Seasons' },
    description: {
      ja: '同じ市区町村を、春（3〜5月）・夏・秋・冬のすべてに訪れる。合計1時間以上を過ごしたまちが対象で、滞在が最も長いまちは除く。',
      en: 'Arrive in one municipality in spring (March–May), summer, autumn and winter. It needs 1 hour of stay in total, and cannot be where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'seasons', amount: 4, among: 'away' },
  },
  {
    id: 'four-seasons-15',
    difficulty: 'high',
    name: { ja: '花鳥風月', en: 'Blossom and Moon' },
    description: {
      ja: '15の市区町村を、それぞれ春（3〜5月）・夏・秋・冬のすべてに訪れる。合計1時間以上を過ごしたまちが対象。',
      en: 'Arrive in each of 15 municipalities in spring (March–May), summer, autumn and winter. Each needs 1 hour of stay in total.',
    },
    rule: { type: 'many-towns', measure: 'seasons', amount: 4, count: 15 },
  },
  {
    id: 'three-years',
    difficulty: 'high',
    name: { ja: '石の上にも三年', en: 'Three Years on a Stone' },
    description: {
      ja: '同じ市区町村を、3つの異なる年に訪れる。合計1時間以上を過ごしたまちが対象で、滞在が最も長いまちは除く。',
      en: 'Arrive in one municipality in 3 different calendar years. It needs 1 hour of stay in total, and cannot be where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'years', amount: 3, among: 'away' },
  },
  {
    id: 'old-friends',
    difficulty: 'high',
    name: { ja: '長いつきあい', en: 'Old Friends' },
    description: {
      ja: '15の市区町村を、それぞれ5つの異なる年に訪れる。合計1時間以上を過ごしたまちが対象。',
      en: 'Arrive in each of 15 municipalities in 5 different calendar years. Each needs 1 hour of stay in total.',
    },
    rule: { type: 'many-towns', measure: 'years', amount: 5, count: 15 },
  },
];
