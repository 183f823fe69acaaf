import { screen } from '@testing-library/react-native';

import { colourOf, openApp, openTab, relaunch, tap, type } from '../support/app';
import { TOWNS } from '../support/geography';
import { newPhone, sessionsOf } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

const HEADER = 'code,name,start,end,minutes,source,transit';

describe('check 9: duplicate merge', () => {
  it('leaves one hour of two identical imported hours after a relaunch', async () => {
    const phone = newPhone();
    const row = '13111,Ōta,2026-05-01T10:00:00+09:00,2026-05-01T11:00:00+09:00,60,auto,false';
    phone.files.offer([HEADER, row, row].join('\r\n'));
    await openApp(phone, '/data');

    await tap(/^Import a CSV/);
    await tap('Add to my records');
    await relaunch(phone, '/visits');

    expect(sessionsOf(phone)).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Ōta 1 h/ })).toBeOnTheScreen();
  });
});

describe('check 10: export', () => {
  it('shares a CSV with one row per session', async () => {
    const phone = await afterDayTrip();
    await openApp(phone, '/data');

    await tap(/^Export as CSV/);

    expect(phone.files.shared[0].text.trim().split('\r\n')).toEqual([
      HEADER,
      '11203,Kawaguchi,2026-06-01T09:00:00+09:00,2026-06-01T12:00:00+09:00,180,auto,false',
      '13111,Ōta,2026-06-01T12:00:00+09:00,2026-06-01T12:20:00+09:00,20,auto,false',
      '13112,Setagaya,2026-06-01T12:20:00+09:00,,5,auto,false',
    ]);
  });
});

describe('check 11: delete all', () => {
  beforeEach(async () => {
    await openApp(await afterDayTrip(), '/settings');
    await tap(/^Data/);
    await tap('Delete all records');
    await type('Type “delete” to confirm', 'delete');
    await tap('Delete everything');
  });

  it('returns to a map that is all grey', () => {
    expect(new Set(TOWNS.map(colourOf))).toEqual(new Set(['unvisited']));
  });

  it('leaves the list of visits empty', async () => {
    await openTab('Visits');

    expect(screen.getByText('No towns yet')).toBeOnTheScreen();
  });
});
