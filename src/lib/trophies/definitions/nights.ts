import type { Trophy } from '../trophy';

/** Nights spent. The Overnight and Long stay tiers can be reached by day, so these count nights and not tiers. */
export const NIGHTS: Trophy[] = [
  {
    id: 'nights-3',
    difficulty: 'high',
    name: { ja: '旅の枕', en: 'Another Pillow' },
    description: {
      ja: '3つの市区町村に泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each of 3 municipalities. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'many-towns', measure: 'nights', amount: 1, count: 3 },
    unlocks: 'shoji',
  },
  {
    id: 'nights-15',
    difficulty: 'high',
    name: { ja: '星空の下で', en: 'Under the Stars' },
    description: {
      ja: '15の市区町村に泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each of 15 municipalities. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'many-towns', measure: 'nights', amount: 1, count: 15 },
    unlocks: 'starry',
  },
  {
    id: 'nights-53',
    difficulty: 'high',
    name: { ja: '五十三次', en: 'Fifty-Three Stations' },
    description: {
      ja: '53の市区町村に泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each of 53 municipalities. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'many-towns', measure: 'nights', amount: 1, count: 53 },
  },
  {
    id: 'prefecture-nights-10',
    difficulty: 'high',
    name: { ja: '夢十夜', en: 'Ten Nights of Dreams' },
    description: {
      ja: '10の都道府県に泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each of 10 prefectures. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'prefecture-nights', count: 10 },
  },
  {
    id: 'prefecture-nights-47',
    difficulty: 'high',
    name: { ja: '四十七夜の月', en: 'Forty-Seven Moons' },
    description: {
      ja: '47都道府県のすべてに泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each of the 47 prefectures. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'prefecture-nights', count: 47 },
  },
  {
    id: 'three-springs',
    difficulty: 'high',
    name: { ja: '日本三名泉', en: 'The Three Springs' },
    description: {
      ja: '日本三名泉のある草津町・下呂市・神戸市（有馬）のすべてに泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each town of the Three Famous Springs: Kusatsu (Gunma), Gero and Kobe (Arima). A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'many-towns', measure: 'nights', amount: 1, count: 3, among: ['10426', '21220', '28100'] },
  },
  {
    id: 'night-views',
    difficulty: 'high',
    name: { ja: '三大夜景', en: 'City Lights' },
    description: {
      ja: '日本三大夜景の函館市・神戸市・長崎市のすべてに泊まる。午前2時から5時まで同じまちにいると1泊になる。',
      en: 'Spend a night in each city of the Three Great Night Views: Hakodate, Kobe and Nagasaki. A night is the whole of 02:00–05:00 in one town.',
    },
    rule: { type: 'many-towns', measure: 'nights', amount: 1, count: 3, among: ['01202', '28100', '42201'] },
  },
];
