import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { REGIONS, type Region } from '@/lib/areas/area';

import { ENGLISH_NAMES, JAPANESE_NAMES } from './corrections';
import { municipalityNames, prefectureNames, type JapaneseName } from './postal-names';
import { romanize } from './romanize';

const TABLE_PATH = 'src/lib/areas/catalogue.json';

const LAST_PREFECTURE: Record<Region, string> = {
  hokkaido: '01',
  tohoku: '07',
  kanto: '14',
  chubu: '23',
  kinki: '30',
  chugoku: '35',
  shikoku: '39',
  kyushu: '47',
};

function regionOf(prefCode: string): Region {
  const region = REGIONS.find((candidate) => prefCode <= LAST_PREFECTURE[candidate]);
  if (!region) throw new Error(`No region holds prefecture ${prefCode}.`);
  return region;
}

function rowOf({ code, name, kana }: JapaneseName): string[] {
  return [code, JAPANESE_NAMES[code] ?? name, kana, ENGLISH_NAMES[code] ?? romanize(kana)];
}

async function build(): Promise<void> {
  const prefectures = prefectureNames().map((prefecture) => [...rowOf(prefecture), regionOf(prefecture.code)]);
  const municipalities = municipalityNames().map(rowOf);

  const style = { ...(await resolveConfig(TABLE_PATH)), filepath: TABLE_PATH };
  await writeFile(TABLE_PATH, await format(JSON.stringify({ prefectures, municipalities }), style));
  console.log(`Wrote ${prefectures.length} prefectures and ${municipalities.length} municipalities to ${TABLE_PATH}.`);
}

void build();
