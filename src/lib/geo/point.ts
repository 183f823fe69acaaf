export type Point = { lat: number; lon: number };

const EARTH_RADIUS_METRES = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** The great-circle distance. */
export function distanceMetres(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(north ** 2 + narrowing * east ** 2)));
}

/** The point a short way off. Negative distances go south and west. */
export function offsetBy(point: Point, northMetres: number, eastMetres: number): Point {
  return {
    lat: point.lat + northMetres / METRES_PER_DEGREE,
    lon: point.lon + eastMetres / (METRES_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE)),
  };
}
