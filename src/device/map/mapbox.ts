import { clearData, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** Android crashes on a map view that has no token at all. */
const PLACEHOLDER_TOKEN = 'pk.none';

let prepared: Promise<void> | null = null;

export function accessToken(): string | undefined {
  return process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
}

/** Resolves when a map may be mounted. The work is done once per process. */
export function prepareMapbox(): Promise<void> {
  // In this order, because Android builds a map view to turn telemetry off.
  prepared ??= setAccessToken(accessToken() || PLACEHOLDER_TOKEN).then(() => setTelemetryEnabled(false));
  return prepared;
}

/** Cached tiles show which places were looked at. */
export function eraseMapTiles(): Promise<void> {
  return clearData();
}
