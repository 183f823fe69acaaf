import { visitAll } from '../rules';
import type { Trophy } from '../trophy';

/** Every prefecture of each of the eight regions. */
export const REGION_TOURS: Trophy[] = [
  {
    id: 'hokkaido',
    difficulty: 'normal',
    name: { ja: '北の大地', en: 'The Great North' },
    description: { ja: '北海道を訪れる。', en: 'Visit Hokkaido.' },
    rule: visitAll('prefecture', ['01']),
  },
  {
    id: 'tohoku',
    difficulty: 'normal',
    name: { ja: 'みちのく紀行', en: 'Tohoku Tour' },
    description: {
      ja: '東北の6県（青森・岩手・宮城・秋田・山形・福島）をすべて訪れる。',
      en: 'Visit all 6 prefectures of Tohoku: Aomori, Iwate, Miyagi, Akita, Yamagata and Fukushima.',
    },
    rule: visitAll('prefecture', ['02', '03', '04', '05', '06', '07']),
    unlocks: 'safflower',
  },
  {
    id: 'kanto',
    difficulty: 'normal',
    name: { ja: '関東ひとめぐり', en: 'Kanto Tour' },
    description: {
      ja: '関東の1都6県（茨城・栃木・群馬・埼玉・千葉・東京・神奈川）をすべて訪れる。',
      en: 'Visit all 7 prefectures of Kanto: Ibaraki, Tochigi, Gunma, Saitama, Chiba, Tokyo and Kanagawa.',
    },
    rule: visitAll('prefecture', ['08', '09', '10', '11', '12', '13', '14']),
    unlocks: 'wisteria',
  },
  {
    id: 'chubu',
    difficulty: 'normal',
    name: { ja: '中部縦走', en: 'Chubu Tour' },
    description: {
      ja: '中部の9県（新潟・富山・石川・福井・山梨・長野・岐阜・静岡・愛知）をすべて訪れる。',
      en: 'Visit all 9 prefectures of Chubu: Niigata, Toyama, Ishikawa, Fukui, Yamanashi, Nagano, Gifu, Shizuoka and Aichi.',
    },
    rule: visitAll('prefecture', ['15', '16', '17', '18', '19', '20', '21', '22', '23']),
    unlocks: 'lacquer',
  },
  {
    id: 'kinki',
    difficulty: 'normal',
    name: { ja: '上方見物', en: 'Kinki Tour' },
    description: {
      ja: '近畿の2府5県（三重・滋賀・京都・大阪・兵庫・奈良・和歌山）をすべて訪れる。',
      en: 'Visit all 7 prefectures of Kinki: Mie, Shiga, Kyoto, Osaka, Hyōgo, Nara and Wakayama.',
    },
    rule: visitAll('prefecture', ['24', '25', '26', '27', '28', '29', '30']),
  },
  {
    id: 'chugoku',
    difficulty: 'normal',
    name: { ja: '山陰と山陽', en: 'Chugoku Tour' },
    description: {
      ja: '中国地方の5県（鳥取・島根・岡山・広島・山口）をすべて訪れる。',
      en: 'Visit all 5 prefectures of Chugoku: Tottori, Shimane, Okayama, Hiroshima and Yamaguchi.',
    },
    rule: visitAll('prefecture', ['31', '32', '33', '34', '35']),
    unlocks: 'maple',
  },
  {
    id: 'shikoku',
    difficulty: 'normal',
    name: { ja: '四国ひとまわり', en: 'Shikoku Tour' },
    description: {
      ja: '四国の4県（徳島・香川・愛媛・高知）をすべて訪れる。',
      en: 'Visit all 4 prefectures of Shikoku: Tokushima, Kagawa, Ehime and Kōchi.',
    },
    rule: visitAll('prefecture', ['36', '37', '38', '39']),
    unlocks: 'citrus',
  },
  {
    id: 'kyushu',
    difficulty: 'normal',
    name: { ja: '九州・沖縄めぐり', en: 'Kyushu Tour' },
    description: {
      ja: '九州・沖縄の8県（福岡・佐賀・長崎・熊本・大分・宮崎・鹿児島・沖縄）をすべて訪れる。',
      en: 'Visit all 8 prefectures of Kyushu: Fukuoka, Saga, Nagasaki, Kumamoto, Ōita, Miyazaki, Kagoshima and Okinawa.',
    },
    rule: visitAll('prefecture', ['40', '41', '42', '43', '44', '45', '46', '47']),
  },
];
