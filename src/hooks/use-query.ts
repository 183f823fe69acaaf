// These hooks read the database and the clock as they render, which React Compiler must not memoize.
'use no memo';

import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';

import type { Database } from '@/db/database';
import { SECOND_MS } from '@/lib/time/units';
import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';

import { useInView } from './use-in-view';
import { useServices } from './use-services';

const TICK_MS = 15 * SECOND_MS;

/** Reads again after each write and whenever `key` changes. Out of view, it keeps the last value and does nothing. */
function useReading<T>(read: () => T, key: string): T {
  const inView = useInView();
  const revision = useStore(changes, (state) => (inView ? state.revision : null));
  const [last, setLast] = useState(() => ({ revision, key, value: read() }));
  if (!inView || (last.revision === revision && last.key === key)) return last.value;

  const value = read();
  setLast({ revision, key, value });
  return value;
}

export function useQuery<Args extends unknown[], T>(query: (db: Database, ...args: Args) => T, ...args: Args): T {
  const services = useServices();
  return useReading(() => query(openDatabase(services), ...args), JSON.stringify(args));
}

/** The time, moving on a few times a minute while the screen is in view. */
export function useNow(): number {
  const services = useServices();
  const inView = useInView();
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);

  useEffect(() => {
    if (!inView) return;
    const timer = setInterval(renderAgain, TICK_MS);
    return () => clearInterval(timer);
  }, [inView]);

  return useReading(services.now, String(Math.floor(services.now() / TICK_MS)));
}
