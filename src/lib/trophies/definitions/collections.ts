import { visitAll } from '../rules';
import type { Trophy } from '../trophy';
import {
  DESIGNATED_CITIES,
  ISLAND_TOWNS,
  KEEP_TOWNS,
  LAKE_BIWA_CITIES,
  PREFECTURAL_CAPITALS,
  TOKYO_WARDS,
} from './town-sets';

/** Sets of places that belong together. */
export const COLLECTIONS: Trophy[] = [
  {
    id: 'tokyo-wards',
    difficulty: 'normal',
    name: { ja: '花の都', en: 'Tokyo Lights' },
    description: { ja: '東京23区をすべて訪れる。', en: 'Visit all 23 wards of Tokyo.' },
    rule: visitAll('municipality', TOKYO_WARDS),
    unlocks: 'neon',
  },
  {
    id: 'designated-cities',
    difficulty: 'normal',
    name: { ja: '大都市めぐり', en: 'Big Cities' },
    description: { ja: '20の政令指定都市をすべて訪れる。', en: 'Visit all 20 designated cities.' },
    rule: visitAll('municipality', DESIGNATED_CITIES),
  },
  {
    id: 'capitals',
    difficulty: 'normal',
    name: { ja: '県都めぐり', en: 'Capital Collector' },
    description: {
      ja: '47の都道府県庁所在地をすべて訪れる。東京都は新宿区。',
      en: 'Visit all 47 prefectural capitals. Tokyo’s is Shinjuku.',
    },
    rule: visitAll('municipality', PREFECTURAL_CAPITALS),
  },
  {
    id: 'landlocked',
    difficulty: 'normal',
    name: { ja: '海なし県', en: 'Far from the Sea' },
    description: {
      ja: '海のない8県（栃木・群馬・埼玉・山梨・長野・岐阜・滋賀・奈良）をすべて訪れる。',
      en: 'Visit all 8 landlocked prefectures: Tochigi, Gunma, Saitama, Yamanashi, Nagano, Gifu, Shiga and Nara.',
    },
    rule: visitAll('prefecture', ['09', '10', '11', '19', '20', '21', '25', '29']),
  },
  {
    id: 'three-views',
    difficulty: 'normal',
    name: { ja: '日本三景', en: 'The Three Views' },
    description: {
      ja: '日本三景のある松島町（松島）・宮津市（天橋立）・廿日市市（宮島）をすべて訪れる。',
      en: 'Visit the towns of the Three Views of Japan: Matsushima, Miyazu (Amanohashidate) and Hatsukaichi (Miyajima).',
    },
    rule: visitAll('municipality', ['04401', '26205', '34213']),
    unlocks: 'pine',
  },
  {
    id: 'three-gardens',
    difficulty: 'normal',
    name: { ja: '日本三名園', en: 'The Three Gardens' },
    description: {
      ja: '日本三名園のある水戸市（偕楽園）・金沢市（兼六園）・岡山市（後楽園）をすべて訪れる。',
      en: 'Visit the cities of the Three Great Gardens: Mito (Kairakuen), Kanazawa (Kenrokuen) and Okayama (Kōrakuen).',
    },
    rule: visitAll('municipality', ['08201', '17201', '33100']),
    unlocks: 'garden',
  },
  {
    id: 'twelve-keeps',
    difficulty: 'normal',
    name: { ja: '現存十二天守', en: 'The Twelve Keeps' },
    description: {
      ja: '現存天守のある12市（弘前・松本・坂井・犬山・彦根・姫路・松江・高梁・丸亀・松山・宇和島・高知）をすべて訪れる。',
      en: 'Visit all 12 cities with an original castle keep: Hirosaki, Matsumoto, Sakai (Fukui), Inuyama, Hikone, Himeji, Matsue, Takahashi, Marugame, Matsuyama, Uwajima and Kōchi.',
    },
    rule: visitAll('municipality', KEEP_TOWNS),
  },
  {
    id: 'around-fuji',
    difficulty: 'normal',
    name: { ja: '富嶽四景', en: 'Four Views of Fuji' },
    description: {
      ja: '富士山の4つの登山道のふもと、富士吉田市・小山町・御殿場市・富士宮市をすべて訪れる。',
      en: 'Visit the towns at the foot of Mount Fuji’s four trails: Fujiyoshida, Oyama (Shizuoka), Gotenba and Fujinomiya.',
    },
    rule: visitAll('municipality', ['19202', '22207', '22215', '22344']),
    unlocks: 'woodblock',
  },
  {
    id: 'around-biwa',
    difficulty: 'normal',
    name: { ja: 'ビワイチ', en: 'Around Lake Biwa' },
    description: {
      ja: '琵琶湖に面する10市（大津・草津・守山・野洲・近江八幡・東近江・彦根・米原・長浜・高島）をすべて訪れる。',
      en: 'Visit all 10 cities on Lake Biwa: Ōtsu, Kusatsu, Moriyama, Yasu, Ōmihachiman, Higashiōmi, Hikone, Maibara, Nagahama and Takashima.',
    },
    rule: visitAll('municipality', LAKE_BIWA_CITIES),
  },
  {
    id: 'first-island',
    difficulty: 'normal',
    name: { ja: '島へ渡る', en: 'Island Bound' },
    description: {
      ja: '離島の市町村をひとつ訪れる。北海道・本州・四国・九州・沖縄本島のどれとも道路でつながっていない市町村が対象。',
      en: 'Visit an island municipality: one that no road joins to Hokkaido, Honshu, Shikoku, Kyushu or Okinawa Island.',
    },
    rule: { type: 'areas', level: 'municipality', count: 1, among: ISLAND_TOWNS },
    unlocks: 'ocean',
  },
  {
    id: 'islands-10',
    difficulty: 'normal',
    name: { ja: '島から島へ', en: 'Island Hopper' },
    description: {
      ja: '離島の市町村を10か所訪れる。北海道・本州・四国・九州・沖縄本島のどれとも道路でつながっていない市町村が対象。',
      en: 'Visit 10 island municipalities: those that no road joins to Hokkaido, Honshu, Shikoku, Kyushu or Okinawa Island.',
    },
    rule: { type: 'areas', level: 'municipality', count: 10, among: ISLAND_TOWNS },
  },
  {
    id: 'four-ends',
    difficulty: 'normal',
    name: { ja: '東西南北', en: 'The Four Ends' },
    description: {
      ja: '旅で行ける日本の東西南北の端、4つの市町村をすべて訪れる。',
      en: 'Visit the 4 municipalities at the farthest north, east, south and west that a traveller can reach.',
    },
    rule: visitAll('municipality', ['01214', '01223', '47381', '47382']),
  },
];
