import type { Feature, Geometry } from 'geojson';

import type { AreaShapes } from '@/lib/areas/area';
import { areaOf } from '@/lib/areas/catalogue';
import type { Visit, Visits } from '@/lib/tiers/visits';
import { japanIso } from '@/lib/time/iso';
import { MINUTE_MS } from '@/lib/time/units';

/** A FeatureCollection of the visited municipalities in code order: its opening, each feature, and its close. */
export function* geojsonPieces(visits: Visits['municipality'], shapes: AreaShapes): Iterable<string> {
  const geometries = new Map(shapes.features.map(({ properties, geometry }) => [properties.code, geometry]));
  const ordered = [...visits.values()].sort((a, b) => Number(a.areaCode) - Number(b.areaCode));

  yield '{"type":"FeatureCollection","features":[';
  for (const [index, visit] of ordered.entries()) {
    // RFC 7946 allows a feature with no geometry, so a missing shape never costs a visit.
    const geometry = geometries.get(visit.areaCode) ?? null;
    const feature: Feature<Geometry | null> = { type: 'Feature', properties: propertiesOf(visit), geometry };
    yield `${index === 0 ? '' : ','}\n${JSON.stringify(feature)}`;
  }
  yield '\n]}\n';
}

function propertiesOf(visit: Visit): Record<string, string | number> {
  const { code, prefCode, nameJa, nameEn } = areaOf(visit.areaCode);
  return {
    code,
    prefCode,
    nameJa,
    nameEn,
    tier: visit.tier,
    totalStayMin: Math.round(visit.totalMs / MINUTE_MS),
    visitCount: visit.visitCount,
    firstVisit: japanIso(visit.firstVisit),
    lastVisit: japanIso(visit.lastVisit),
  };
}
