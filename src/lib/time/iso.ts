import { JAPAN_OFFSET_MS } from './japan';

/** ISO 8601 in Japan time. Milliseconds are written only when there are some, so reading it back loses nothing. */
export function japanIso(time: number): string {
  const clock = new Date(time + JAPAN_OFFSET_MS).toISOString();
  const ending = clock.endsWith('.000Z') ? '.000Z' : 'Z';
  return `${clock.slice(0, -ending.length)}+09:00`;
}
