import { visitAll } from '../rules';
import type { Trophy } from '../trophy';

/** Single towns, each behind a riddle. */
export const HIDDEN_PLACES: Trophy[] = [
  {
    id: 'north-end',
    difficulty: 'normal',
    name: { ja: 'てっぺんの岬', en: 'Top of Japan' },
    description: {
      ja: '北海道稚内市を訪れる。宗谷岬は旅で行ける日本の最北端で、晴れた日にはサハリンが見える。',
      en: 'Visit Wakkanai, Hokkaido. Cape Sōya is as far north as a traveller can go, with Sakhalin in sight on a clear day.',
    },
    hint: {
      ja: '線路も国道も、北へ向かえばここで終わる。三角の碑の先には海峡だけ。',
      en: 'Head north until rails and road run out. Beyond the triangular monument there is only the strait.',
    },
    rule: visitAll('municipality', ['01214']),
  },
  {
    id: 'east-end',
    difficulty: 'normal',
    name: { ja: '朝日にいちばん近い街', en: 'First Light' },
    description: {
      ja: '北海道根室市を訪れる。納沙布岬は旅で行ける日本の最東端で、北海道で最初の洋式灯台がともった地。',
      en: 'Visit Nemuro, Hokkaido. Cape Nosappu is as far east as a traveller can go, and had Hokkaido’s first modern lighthouse.',
    },
    hint: {
      ja: '花が咲くという名のカニを味わい、東の果ての灯台で朝日を待つ。',
      en: 'Taste a crab whose name means “flowers bloom”, then wait for dawn by the last lighthouse in the east.',
    },
    rule: visitAll('municipality', ['01223']),
  },
  {
    id: 'south-end',
    difficulty: 'normal',
    name: { ja: '南十字星', en: 'Southern Cross' },
    description: {
      ja: '沖縄県竹富町を訪れる。町内の波照間島は日本最南端の有人島で、南十字星が見える。',
      en: 'Visit Taketomi, Okinawa. Its Hateruma is Japan’s southernmost inhabited island, where the Southern Cross rises.',
    },
    hint: {
      ja: '水牛が海を渡り、ヤマネコが森にひそむ町。いちばん南の島からは、十字の星が見える。',
      en: 'Buffalo carts cross its shallows and wildcats hide in its jungle. Its last island looks out on a cross of stars.',
    },
    rule: visitAll('municipality', ['47381']),
    unlocks: 'coral',
  },
  {
    id: 'west-end',
    difficulty: 'normal',
    name: { ja: '最後の夕日', en: 'Last Sunset' },
    description: {
      ja: '沖縄県与那国町を訪れる。日本最西端の島で、台湾までは約111km。',
      en: 'Visit Yonaguni, Okinawa. It is Japan’s westernmost island, about 111 km from Taiwan.',
    },
    hint: {
      ja: '小さな馬が草をはむ岬で、日本最後の夕日を見送る。',
      en: 'Small horses graze on the capes of the island that sees Japan’s last sunset.',
    },
    rule: visitAll('municipality', ['47382']),
  },
  {
    id: 'drift-ice',
    difficulty: 'normal',
    name: { ja: '流氷の海', en: 'Drift Ice' },
    description: {
      ja: '北海道網走市を訪れる。冬にはオホーツク海を流氷が埋め、砕氷船が港を出る。',
      en: 'Visit Abashiri, Hokkaido. Each winter drift ice fills the Sea of Okhotsk, and icebreakers sail from its port.',
    },
    hint: {
      ja: '冬になると海が白く閉ざされる。名高い監獄は、いまでは博物館。',
      en: 'In winter the sea turns white and closes in. The famous prison is now a museum.',
    },
    rule: visitAll('municipality', ['01211']),
    unlocks: 'snow',
  },
  {
    id: 'far-islands',
    difficulty: 'normal',
    name: { ja: '24時間の船旅', en: 'A Day at Sea' },
    description: {
      ja: '東京都小笠原村を訪れる。都心から南へ約1,000km、大陸と一度もつながったことのない世界自然遺産の島々。',
      en: 'Visit Ogasawara, Tokyo. These World Heritage islands, 1,000 km south of the city, were never joined to a continent.',
    },
    hint: {
      ja: '空港はなく、船で丸一日。クジラの海に着いても、車は品川ナンバー。',
      en: 'No airport, and a full day by ship. Out among the whales, the cars still wear Shinagawa plates.',
    },
    rule: visitAll('municipality', ['13421']),
  },
  {
    id: 'double-volcano',
    difficulty: 'normal',
    name: { ja: '二重カルデラ', en: 'Double Volcano' },
    description: {
      ja: '東京都青ヶ島村を訪れる。二重式火山の島にある、日本でいちばん人口の少ない村。',
      en: 'Visit Aogashima, Tokyo. Japan’s least populous village sits on a volcano with another inside it.',
    },
    hint: {
      ja: '火山の中に、もうひとつ火山。絶海に浮かぶ、村人200人たらずの村。',
      en: 'A volcano inside a volcano, alone in the ocean, with fewer than 200 villagers.',
    },
    rule: visitAll('municipality', ['13402']),
  },
  {
    id: 'smallest-village',
    difficulty: 'normal',
    name: { ja: '日本一小さな村', en: 'Smallest Village' },
    description: {
      ja: '富山県舟橋村を訪れる。面積は3.47km²で、日本でいちばん小さい市区町村。',
      en: 'Visit Funahashi, Toyama. At 3.47 km² it is Japan’s smallest municipality.',
    },
    hint: {
      ja: '立山を望む平野にあって、駅はひとつ。これより狭い自治体はない。',
      en: 'One station, on a plain below Tateyama. No municipality covers less ground.',
    },
    rule: visitAll('municipality', ['16321']),
  },
  {
    id: 'dinosaur-valley',
    difficulty: 'normal',
    name: { ja: '恐竜の谷', en: 'Dinosaur Valley' },
    description: {
      ja: '福井県勝山市を訪れる。フクイラプトルなど、新種の恐竜の化石が次々に見つかっている。',
      en: 'Visit Katsuyama, Fukui. Its quarry has yielded one new dinosaur after another, Fukuiraptor among them.',
    },
    hint: {
      ja: '北陸の山あいに、巨大な銀の卵。中では太古の主たちが骨になって待っている。',
      en: 'A giant silver egg lies in the hills of Hokuriku. Inside wait the bones of those who once ruled the earth.',
    },
    rule: visitAll('municipality', ['18206']),
  },
  {
    id: 'praying-roofs',
    difficulty: 'normal',
    name: { ja: '合掌の里', en: 'Praying Roofs' },
    description: {
      ja: '岐阜県白川村を訪れる。白川郷の合掌造り集落は、いまも人が暮らす世界文化遺産。',
      en: 'Visit Shirakawa Village, Gifu. Its steep thatched farmhouses are a World Heritage Site where people still live.',
    },
    hint: {
      ja: '飛騨の雪深い谷で、茅葺きの屋根が手を合わせている。',
      en: 'In a snowbound valley of Hida, thatched roofs press their hands together.',
    },
    rule: visitAll('municipality', ['21604']),
  },
  {
    id: 'meridian',
    difficulty: 'normal',
    name: { ja: '時のまち', en: 'Town of Time' },
    description: {
      ja: '兵庫県明石市を訪れる。日本標準時の基準、東経135度の子午線の上に天文科学館の時計塔が立つ。',
      en: 'Visit Akashi, Hyōgo. Its clock tower stands on 135° east, the meridian that sets Japan’s time.',
    },
    hint: {
      ja: '日本じゅうの時計が、このまちの正午に合わせている。名物はタコ。',
      en: 'Every clock in Japan keeps this town’s noon. Try the octopus.',
    },
    rule: visitAll('municipality', ['28203']),
  },
  {
    id: 'raft-village',
    difficulty: 'normal',
    name: { ja: '飛び地の村', en: 'Raft Village' },
    description: {
      ja: '和歌山県北山村を訪れる。村全体が県のほかの市町村と接していない飛び地で、筏下りの伝統が残る。',
      en: 'Visit Kitayama, Wakayama. The whole village is an exclave between Nara and Mie, where log rafts still run the rapids.',
    },
    hint: {
      ja: 'おとなりは、どちらを向いてもよその県。丸太の筏で急流を下る村。',
      en: 'Every neighbour of this village is in another prefecture. Ride its rapids on a raft of logs.',
    },
    rule: visitAll('municipality', ['30427']),
  },
  {
    id: 'sand-dunes',
    difficulty: 'normal',
    name: { ja: '月の砂丘', en: 'Moonlit Dunes' },
    description: {
      ja: '鳥取県鳥取市を訪れる。日本海の風が育てた鳥取砂丘は、国の天然記念物。',
      en: 'Visit Tottori City. Winds off the Sea of Japan built its great dunes, a national natural monument.',
    },
    hint: {
      ja: 'ラクダが歩き、風が模様を描く。「馬の背」を登れば日本海。',
      en: 'Camels walk where the wind draws ripples. Climb the Horse’s Back to see the Sea of Japan.',
    },
    rule: visitAll('municipality', ['31201']),
  },
  {
    id: 'whirlpools',
    difficulty: 'normal',
    name: { ja: 'うず潮', en: 'Whirlpools' },
    description: {
      ja: '徳島県鳴門市を訪れる。鳴門海峡の渦潮は、大潮のとき直径20mにもなる。',
      en: 'Visit Naruto, Tokushima. At spring tides the whirlpools in its strait grow to 20 m across.',
    },
    hint: {
      ja: '橋の下で海がぐるぐる。ラーメンの上にも、同じ名前のぐるぐる。',
      en: 'The sea spins under its bridge. A swirl of the same name floats on your ramen.',
    },
    rule: visitAll('municipality', ['36202']),
  },
  {
    id: 'spaceport',
    difficulty: 'normal',
    name: { ja: '宇宙への港', en: 'Spaceport' },
    description: {
      ja: '鹿児島県南種子町を訪れる。日本最大のロケット発射場、種子島宇宙センターがある。',
      en: 'Visit Minamitane, Kagoshima. Its Tanegashima Space Center is Japan’s largest launch site.',
    },
    hint: {
      ja: 'むかし鉄砲が流れ着いた岬の町。いまは空の向こうへ打ち上げる。',
      en: 'Muskets once drifted ashore at this town’s cape. Now it fires things beyond the sky.',
    },
    rule: visitAll('municipality', ['46502']),
    unlocks: 'satellite',
  },
];
