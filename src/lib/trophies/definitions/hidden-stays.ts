import type { Trophy } from '../trophy';

/** Single towns that ask for more than a visit. Each riddle ends by saying how much more. */
export const HIDDEN_STAYS: Trophy[] = [
  {
    id: 'snow-monkeys',
    difficulty: 'high',
    name: { ja: '湯けむりの先客', en: 'Snow Monkeys' },
    description: {
      ja: '長野県山ノ内町で合計3時間を過ごす。地獄谷では、野生のニホンザルが温泉につかる。',
      en: 'Spend 3 hours in total in Yamanouchi, Nagano. In its Jigokudani valley, wild monkeys soak in a hot spring.',
    },
    hint: {
      ja: '信州の「地獄」の露天風呂には、赤い顔の先客がいる。その町で3時間。',
      en: 'In a valley called Hell in Shinshū, red-faced bathers got to the hot spring first. Give their town 3 hours.',
    },
    rule: { type: 'one-town', measure: 'hours', amount: 3, among: ['20561'] },
  },
  {
    id: 'temple-night',
    difficulty: 'high',
    name: { ja: '天空の宿坊', en: 'Temple Lodging' },
    description: {
      ja: '和歌山県高野町に泊まる（午前2時から5時まで滞在）。空海が開いた高野山には、約50の宿坊がある。',
      en: 'Spend a night (02:00–05:00) in Kōya, Wakayama. Some 50 temples take guests on the mountain where Kūkai founded his monastery.',
    },
    hint: {
      ja: '山の上で千二百年、お大師さまには今日も食事が運ばれる。その町で一泊。',
      en: 'After twelve centuries, meals are still carried to the great teacher who meditates on this mountain. Stay a night.',
    },
    rule: { type: 'one-town', measure: 'nights', amount: 1, among: ['30344'] },
  },
  {
    id: 'pilgrimage',
    difficulty: 'high',
    name: { ja: 'おかげ参り', en: 'Twice in a Lifetime' },
    description: {
      ja: '三重県伊勢市を日を変えて2回訪れ、合計1時間以上を過ごす。伊勢神宮の社殿は20年ごとに建て替えられる。',
      en: 'Arrive in Ise, Mie, on 2 different days, for 1 hour or more in total. Its Grand Shrine is built anew every 20 years.',
    },
    hint: {
      ja: '二十年ごとに神様がお引っ越し。「一生に一度」と言わず、日を改めてもう一度ゆっくりと。',
      en: 'Every twenty years its goddess moves house. They say to go once in your life: take your time, and come back another day.',
    },
    rule: { type: 'one-town', measure: 'days', amount: 2, among: ['24203'] },
  },
  {
    id: 'ancient-cedar',
    difficulty: 'high',
    name: { ja: '太古の森', en: 'Ancient Cedar' },
    description: {
      ja: '鹿児島県屋久島町で合計48時間を過ごす。世界自然遺産の森に、樹齢数千年といわれる縄文杉が立つ。',
      en: 'Spend 48 hours in total in Yakushima, Kagoshima. The Jōmon cedar has stood in its World Heritage forest for thousands of years.',
    },
    hint: {
      ja: '「ひと月に35日雨が降る」島で、森の長老が待っている。その町で48時間。',
      en: 'Where it rains “35 days a month”, the elder of the forest is waiting. Give the island 48 hours.',
    },
    rule: { type: 'one-town', measure: 'hours', amount: 48, among: ['46505'] },
    unlocks: 'forest',
  },
];
