import { progressOf } from '@/lib/trophies/rules';
import { findTrophy, TROPHIES } from '@/lib/trophies/trophies';

import {
  anyPrefectures,
  anyTowns,
  comeInSeasons,
  comeInYears,
  comeOnDays,
  everyTownOf,
  factsOf,
  HOME,
  LIVING_AT_HOME,
  named,
  oneTownOfEach,
  pass,
  sleep,
  spend,
  stay,
} from './histories';

// Each of these gives a history that is just enough, and one that is just short.

/** Short by one unit in one of the towns. */
function reachIn(towns, history, amount) {
  const [first, ...others] = towns;
  return { enough: history(towns, amount), short: [...history([first], amount - 1), ...history(others, amount)] };
}

function awayFromHome({ enough, short }) {
  return { enough: [...LIVING_AT_HOME, ...enough], short: [...LIVING_AT_HOME, ...short] };
}

function inOneDay([last, ...others]) {
  const endingAt = (time) => [...pass(others), ...stay([last], time, 1)];
  return { enough: endingAt('2024-04-01T23:59'), short: endingAt('2024-04-02T00:00') };
}

const passAll = (towns) => ({ enough: pass(towns), short: pass(towns.slice(1)) });
const hoursIn = (towns, hours) => reachIn(towns, spend, hours * 60);
const nightIn = (towns) => ({
  enough: sleep(towns),
  short: [...stay([towns[0]], '2024-04-01T02:01', 600), ...sleep(towns.slice(1))],
});
const notNextDoor = (town, neighbour) => ({ enough: pass(named(town)), short: pass(named(neighbour)) });

const ELSEWHERE = named('松本市');

const CASES = {
  'first-town': passAll(anyTowns(1)),
  'towns-10': passAll(anyTowns(10)),
  'towns-50': passAll(anyTowns(50)),
  'towns-100': passAll(anyTowns(100)),
  'towns-300': passAll(anyTowns(300)),
  'towns-1000': passAll(anyTowns(1000)),
  'all-towns': passAll(anyTowns(1741)),
  'prefectures-2': passAll(anyPrefectures(2)),
  'prefectures-10': passAll(anyPrefectures(10)),
  'prefectures-24': passAll(anyPrefectures(24)),
  'all-prefectures': passAll(anyPrefectures(47)),
  'whole-prefecture': passAll(everyTownOf('富山県')),
  'whole-prefectures-5': passAll(everyTownOf('富山県 福井県 香川県 大分県 鳥取県')),
  'day-of-10': inOneDay(anyTowns(10)),
  'day-of-50': inOneDay(anyTowns(50)),

  hokkaido: notNextDoor('函館市', '大間町'),
  tohoku: passAll(oneTownOfEach('青森県 秋田県 岩手県 山形県 宮城県 福島県')),
  kanto: passAll(oneTownOfEach('東京都 神奈川県 千葉県 埼玉県 群馬県 栃木県 茨城県')),
  chubu: passAll(oneTownOfEach('愛知県 岐阜県 静岡県 山梨県 長野県 新潟県 富山県 石川県 福井県')),
  kinki: passAll(oneTownOfEach('三重県 大阪府 京都府 兵庫県 奈良県 滋賀県 和歌山県')),
  chugoku: passAll(oneTownOfEach('山口県 広島県 岡山県 島根県 鳥取県')),
  shikoku: passAll(oneTownOfEach('高知県 愛媛県 香川県 徳島県')),
  kyushu: passAll(oneTownOfEach('沖縄県 鹿児島県 宮崎県 熊本県 大分県 長崎県 佐賀県 福岡県')),

  'tokyo-wards': passAll(
    named(`足立区 荒川区 板橋区 江戸川区 大田区 葛飾区 北区 江東区 品川区 渋谷区 新宿区 杉並区
      墨田区 世田谷区 台東区 中央区 千代田区 豊島区 中野区 練馬区 文京区 港区 目黒区`),
  ),
  'designated-cities': passAll(
    named(`大阪市 名古屋市 京都市 横浜市 神戸市 北九州市 札幌市 川崎市 福岡市 広島市
      仙台市 千葉市 さいたま市 静岡市 堺市 新潟市 浜松市 岡山市 相模原市 熊本市`),
  ),
  capitals: passAll(
    named(`新宿区 札幌市 青森市 盛岡市 仙台市 秋田市 山形市 福島市 水戸市 宇都宮市 前橋市 さいたま市
      千葉市 横浜市 新潟市 富山市 金沢市 福井市 甲府市 長野市 岐阜市 静岡市 名古屋市 津市
      大津市 京都市 大阪市 神戸市 奈良市 和歌山市 鳥取市 松江市 岡山市 広島市 山口市 徳島市
      高松市 松山市 高知市 福岡市 佐賀市 長崎市 熊本市 大分市 宮崎市 鹿児島市 那覇市`),
  ),
  landlocked: passAll(oneTownOfEach('奈良県 滋賀県 岐阜県 長野県 山梨県 埼玉県 群馬県 栃木県')),
  'three-views': passAll(named('松島町 宮津市 廿日市市')),
  'three-gardens': passAll(named('金沢市 岡山市 水戸市')),
  'twelve-keeps': passAll(
    named('姫路市 彦根市 犬山市 松本市 松江市 弘前市 坂井市 高梁市 丸亀市 松山市 宇和島市 高知市'),
  ),
  'around-fuji': passAll(named('小山町 御殿場市 富士宮市 富士吉田市')),
  'around-biwa': passAll(named('大津市 草津市 守山市 野洲市 近江八幡市 東近江市 彦根市 米原市 長浜市 高島市')),
  'first-island': notNextDoor('小豆島町', '淡路市'),
  'islands-10': passAll(named('礼文町 佐渡市 八丈町 海士町 直島町 対馬市 姫島村 奄美市 与論町 石垣市')),
  'four-ends': passAll(named('稚内市 根室市 竹富町 与那国町')),

  'north-end': notNextDoor('稚内市', '猿払村'),
  'east-end': notNextDoor('根室市', '別海町'),
  'south-end': notNextDoor('竹富町', '石垣市'),
  'west-end': notNextDoor('与那国町', '竹富町'),
  'drift-ice': notNextDoor('網走市', '北見市'),
  'far-islands': notNextDoor('小笠原村', '八丈町'),
  'double-volcano': notNextDoor('青ヶ島村', '八丈町'),
  'smallest-village': notNextDoor('舟橋村', '立山町'),
  'dinosaur-valley': notNextDoor('勝山市', '大野市'),
  'praying-roofs': notNextDoor('白川村', '高山市'),
  meridian: notNextDoor('明石市', '神戸市'),
  'raft-village': notNextDoor('北山村', '下北山村'),
  'sand-dunes': notNextDoor('鳥取市', '岩美町'),
  whirlpools: notNextDoor('鳴門市', '松茂町'),
  spaceport: notNextDoor('南種子町', '中種子町'),

  'settling-in': hoursIn(HOME, 100),
  hometown: hoursIn(HOME, 5000),
  'second-home': awayFromHome(hoursIn(ELSEWHERE, 500)),
  'tea-breaks': hoursIn(anyTowns(20), 1),
  lingering: hoursIn(anyTowns(100), 2),
  'slow-and-steady': hoursIn(anyTowns(300), 2),
  'long-stays-3': hoursIn(anyTowns(3), 72),
  'long-stays-10': hoursIn(anyTowns(10), 72),
  'stopovers-10': hoursIn(anyPrefectures(10), 3),
  'stopovers-47': hoursIn(anyPrefectures(47), 3),
  'every-corner': hoursIn(everyTownOf('香川県'), 1),
  'old-capitals': hoursIn(named('京都市 奈良市 鎌倉市'), 12),
  'island-time': awayFromHome(hoursIn(named('佐渡市'), 72)),

  'welcome-back': awayFromHome(reachIn(ELSEWHERE, comeOnDays, 3)),
  regular: awayFromHome(reachIn(ELSEWHERE, comeOnDays, 30)),
  'hundred-visits': awayFromHome(reachIn(ELSEWHERE, comeOnDays, 100)),
  'familiar-face': reachIn(anyTowns(20), comeOnDays, 5),
  'migrating-bird': reachIn(anyTowns(100), comeOnDays, 2),
  'four-seasons': awayFromHome(reachIn(ELSEWHERE, comeInSeasons, 4)),
  'four-seasons-15': reachIn(anyTowns(15), comeInSeasons, 4),
  'three-years': awayFromHome(reachIn(ELSEWHERE, comeInYears, 3)),
  'old-friends': reachIn(anyTowns(15), comeInYears, 5),

  'nights-3': nightIn(anyTowns(3)),
  'nights-15': nightIn(anyTowns(15)),
  'nights-53': nightIn(anyTowns(53)),
  'prefecture-nights-10': nightIn(anyPrefectures(10)),
  'prefecture-nights-47': nightIn(anyPrefectures(47)),
  'three-springs': nightIn(named('草津町 下呂市 神戸市')),
  'night-views': nightIn(named('函館市 神戸市 長崎市')),

  'snow-monkeys': awayFromHome(hoursIn(named('山ノ内町'), 3)),
  'temple-night': awayFromHome(nightIn(named('高野町'))),
  pilgrimage: awayFromHome(reachIn(named('伊勢市'), comeOnDays, 2)),
  'ancient-cedar': awayFromHome(hoursIn(named('屋久島町'), 48)),
};

function stepsLeft(id, history) {
  const { rule, difficulty } = findTrophy(id);
  const { have, need } = progressOf(rule, factsOf(history, difficulty));
  return need - have;
}

test('every trophy has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(TROPHIES.map((trophy) => trophy.id).sort());
});

describe.each(Object.entries(CASES))('%s', (id, { enough, short }) => {
  test('is earned from a history that meets it', () => {
    expect(stepsLeft(id, enough)).toBe(0);
  });

  test('is one step away in a history that is just short', () => {
    expect(stepsLeft(id, short)).toBe(1);
  });
});
