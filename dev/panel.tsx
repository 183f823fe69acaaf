import chunk from 'lodash-es/chunk';
import { useState, type ReactNode } from 'react';

import { readSettings } from '@/db/documents';
import type { LocationAccess } from '@/lib/recording/status';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { reportStorageError, signalChange } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { mergeFile } from '@/services/importing';
import { letScreenDraw } from '@/services/pause';
import { refreshRecording } from '@/store/use-recording-status';

import { sampleHistory } from './samples/history';
import { sampleTrip } from './samples/trip';
import type { StandInPhone } from './stand-ins/phone';

type Action = (phone: StandInPhone) => Promise<void>;

const playTrip: Action = async (phone) => {
  for (const batch of chunk(sampleTrip(phone.time), 40)) {
    phone.time = batch[batch.length - 1].time;
    await phone.location.deliver(batch);
    await letScreenDraw();
  }
};

const addHistory: Action = (phone) =>
  mergeFile(phone, sampleHistory({ sessions: 9000, towns: 800 }, readSettings(openDatabase(phone)), phone.time));

function wait(ms: number): Action {
  return async (phone) => {
    phone.time += ms;
    signalChange();
  };
}

function allow(access: Partial<LocationAccess>): Action {
  return (phone) => {
    phone.location.access = { permission: 'always', precise: true, servicesEnabled: true, ...access };
    return refreshRecording(phone);
  };
}

const ACTIONS: Record<string, Record<string, Action>> = {
  Records: {
    'Play the sample trip': playTrip,
    'Add ten years': addHistory,
    'Report a full disk': async () => reportStorageError(new Error('database or disk is full')),
  },
  Clock: {
    '+10 min': wait(10 * MINUTE_MS),
    '+1 h': wait(HOUR_MS),
    '+1 day': wait(DAY_MS),
    '+30 days': wait(30 * DAY_MS),
  },
  Permission: {
    Always: allow({}),
    'While using': allow({ permission: 'while-using' }),
    Approximate: allow({ precise: false }),
    Denied: allow({ permission: 'denied' }),
    'Services off': allow({ servicesEnabled: false }),
  },
};

export function Panel({ phone, rough }: { phone: StandInPhone; rough: boolean }): ReactNode {
  const [isBusy, setBusy] = useState(false);
  const run = async (action: Action): Promise<void> => {
    setBusy(true);
    await action(phone);
    setBusy(false);
  };

  return (
    <details id="workbench" open={window.innerWidth > 900} aria-busy={isBusy}>
      <summary>Workbench{rough && ' (rough map)'}</summary>
      <p>{rough ? 'Rough stand-in boundaries: no border is real.' : 'Official boundaries.'}</p>
      {Object.entries(ACTIONS).map(([group, actions]) => (
        <fieldset key={group} disabled={isBusy}>
          <legend>{group}</legend>
          {Object.entries(actions).map(([name, action]) => (
            <button key={name} onClick={() => run(action)}>
              {name}
            </button>
          ))}
        </fieldset>
      ))}
    </details>
  );
}
