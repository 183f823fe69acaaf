import type { Trophy } from '../trophy';
import { ISLAND_TOWNS } from './town-sets';

/** Time spent, in one town or in many. */
export const HOURS: Trophy[] = [
  {
    id: 'settling-in',
    difficulty: 'high',
    name: { ja: '腰をすえて', en: 'Settling In' },
    description: { ja: 'ひとつの市区町村で合計100時間を過ごす。', en: 'Spend 100 hours in total in one municipality.' },
    rule: { type: 'one-town', measure: 'hours', amount: 100 },
    unlocks: 'tatami',
  },
  {
    id: 'hometown',
    difficulty: 'high',
    name: { ja: '住めば都', en: 'Home Sweet Home' },
    description: {
      ja: 'ひとつの市区町村で合計5,000時間を過ごす。',
      en: 'Spend 5,000 hours in total in one municipality.',
    },
    rule: { type: 'one-town', measure: 'hours', amount: 5000 },
  },
  {
    id: 'second-home',
    difficulty: 'high',
    name: { ja: '第二のふるさと', en: 'Second Home' },
    description: {
      ja: '滞在が最も長いまち以外の、ひとつの市区町村で合計500時間を過ごす。',
      en: 'Spend 500 hours in total in one municipality other than the one where you have stayed longest.',
    },
    rule: { type: 'one-town', measure: 'hours', amount: 500, among: 'away' },
  },
  {
    id: 'tea-breaks',
    difficulty: 'high',
    name: { ja: 'ちょっと一服', en: 'Tea Break' },
    description: {
      ja: '20の市区町村で、それぞれ合計1時間以上を過ごす。',
      en: 'Spend at least 1 hour in total in each of 20 municipalities.',
    },
    rule: { type: 'areas', level: 'municipality', count: 20 },
    unlocks: 'matcha',
  },
  {
    id: 'lingering',
    difficulty: 'high',
    name: { ja: '道草の名人', en: 'In No Hurry' },
    description: {
      ja: '100の市区町村で、それぞれ合計2時間以上を過ごす。',
      en: 'Spend at least 2 hours in total in each of 100 municipalities.',
    },
    rule: { type: 'many-towns', measure: 'hours', amount: 2, count: 100 },
  },
  {
    id: 'slow-and-steady',
    difficulty: 'high',
    name: { ja: '亀の歩み', en: 'Slow and Steady' },
    description: {
      ja: '300の市区町村で、それぞれ合計2時間以上を過ごす。',
      en: 'Spend at least 2 hours in total in each of 300 municipalities.',
    },
    rule: { type: 'many-towns', measure: 'hours', amount: 2, count: 300 },
  },
  {
    id: 'long-stays-3',
    difficulty: 'high',
    name: { ja: '重ね染め', en: 'Deep Dyed' },
    description: {
      ja: '3つの市区町村で、それぞれ合計72時間以上を過ごす。泊まらなくてもよい。',
      en: 'Spend at least 72 hours in total in each of 3 municipalities, with or without a night.',
    },
    rule: { type: 'many-towns', measure: 'hours', amount: 72, count: 3 },
  },
  {
    id: 'long-stays-10',
    difficulty: 'high',
    name: { ja: '藍より青し', en: 'Bluer than Indigo' },
    description: {
      ja: '10の市区町村で、それぞれ合計72時間以上を過ごす。泊まらなくてもよい。',
      en: 'Spend at least 72 hours in total in each of 10 municipalities, with or without a night.',
    },
    rule: { type: 'many-towns', measure: 'hours', amount: 72, count: 10 },
  },
  {
    id: 'stopovers-10',
    difficulty: 'high',
    name: { ja: '途中下車', en: 'Stopovers' },
    description: {
      ja: '10の都道府県で、それぞれ合計3時間以上を過ごす。',
      en: 'Spend at least 3 hours in total in each of 10 prefectures.',
    },
    rule: { type: 'areas', level: 'prefecture', count: 10 },
  },
  {
    id: 'stopovers-47',
    difficulty: 'high',
    name: { ja: '津々浦々', en: 'Every Port of Call' },
    description: {
      ja: '47都道府県のすべてで、それぞれ合計3時間以上を過ごす。',
      en: 'Spend at least 3 hours in total in each of the 47 prefectures.',
    },
    rule: { type: 'areas', level: 'prefecture', count: 47 },
  },
  {
    id: 'every-corner',
    difficulty: 'high',
    name: { ja: 'すみずみまで', en: 'Every Corner' },
    description: {
      ja: 'ひとつの都道府県のすべての市区町村で、それぞれ合計1時間以上を過ごす。',
      en: 'Spend at least 1 hour in total in each municipality of one prefecture.',
    },
    rule: { type: 'whole-prefectures', count: 1 },
  },
  {
    id: 'old-capitals',
    difficulty: 'high',
    name: { ja: '古都にひたる', en: 'Old Capitals' },
    description: {
      ja: '京都市・奈良市・鎌倉市で、それぞれ合計12時間以上を過ごす。',
      en: 'Spend at least 12 hours in total in each of the cities of Kyoto, Nara and Kamakura.',
    },
    rule: { type: 'many-towns', measure: 'hours', amount: 12, count: 3, among: ['14204', '26100', '29201'] },
  },
  {
    id: 'island-time',
    difficulty: 'high',
    name: { ja: '島時間', en: 'Island Time' },
    description: {
      ja: 'ひとつの離島の市町村で合計72時間を過ごす。北海道・本州・四国・九州・沖縄本島のどれとも道路でつながっていない市町村が対象。',
      en: 'Spend 72 hours in total in one island municipality: one that no road joins to Hokkaido, Honshu, Shikoku, Kyushu or Okinawa Island.',
    },
    rule: { type: 'one-town', measure: 'hours', amount: 72, among: ISLAND_TOWNS },
  },
];
