import { screen } from '@testing-library/react-native';

import { exportContent } from '@/services/exporting';

import { colourOf, openApp, tap, type } from '../support/app';
import { KAWAGUCHI, OTA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

describe('export', () => {
  it('shares a dated GeoJSON file', async () => {
    const phone = await afterDayTrip();
    await openApp(phone, '/data');

    await tap(/^Export as GeoJSON/);

    expect(phone.files.shared).toMatchObject([{ name: 'machizome-2026-06-01.geojson', kind: 'geojson' }]);
  });

  it('says when there are no records', async () => {
    await openApp(newPhone(), '/data');

    await tap(/^Export as CSV/);

    expect(screen.getByText('There are no records to export yet')).toBeOnTheScreen();
  });

  it('says when the file could not be written', async () => {
    const phone = await afterDayTrip();
    phone.files.write = () => Promise.reject(new Error('No space left on device'));
    await openApp(phone, '/data');

    await tap(/^Export as CSV/);

    expect(screen.getByText('The file could not be made')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function pickBackupOnNewPhone() {
    const oldPhone = await afterDayTrip();
    const phone = newPhone({ time: oldPhone.time });
    phone.files.offer([...(await exportContent(oldPhone, 'backup')).pieces].join(''));
    await openApp(phone, '/data');
    await tap(/^Restore a backup/);
    return phone;
  }

  it('shows what the file holds before anything is stored', async () => {
    const phone = await pickBackupOnNewPhone();

    expect(screen.getByLabelText('This file holds')).toHaveTextContent(/Records3.*Municipalities3.*Trophies2/);
    expect(sessionsOf(phone)).toEqual([]);
  });

  it('gives the new phone the same map', async () => {
    await pickBackupOnNewPhone();

    await tap('Add to my records');
    await tap('Back');

    expect([KAWAGUCHI, OTA, SETAGAYA].map(colourOf)).toEqual(['stay', 'stop-by', 'pass-through']);
  });
});

describe('a refused file', () => {
  async function importCsv(text, sizeBytes = undefined) {
    const phone = newPhone();
    phone.files.offer(text, sizeBytes);
    await openApp(phone, '/data');
    await tap(/^Import a CSV/);
  }

  it('is reported with its line, cause and value', async () => {
    await importCsv('code,start,end,source,transit\n99999,2026/5/1 9:00,2026/5/1 10:00,auto,false');

    expect(screen.getByRole('alert')).toHaveTextContent('Line 2: No municipality has this code. (99999)');
  });

  it('is reported with the size limit when it is over it', async () => {
    await importCsv('', 2e9);

    expect(screen.getByRole('alert')).toHaveTextContent('The file is larger than the limit of 50 MB.');
  });
});

describe('delete all', () => {
  async function confirmWith(typed) {
    const phone = await afterDayTrip();
    await openApp(phone, '/delete-all');
    await type('Type “delete” to confirm', typed);
    await tap('Delete everything');
    return phone;
  }

  it('accepts the word in any case and width, with space around it', async () => {
    expect(sessionsOf(await confirmWith('　ＤＥＬete '))).toEqual([]);
  });

  it('deletes nothing for another word', async () => {
    expect(sessionsOf(await confirmWith('delet'))).toHaveLength(3);
  });

  it('offers a backup first', async () => {
    const phone = await afterDayTrip();
    await openApp(phone, '/delete-all');

    await tap('Save a backup first');

    expect(phone.files.shared).toMatchObject([{ kind: 'backup' }]);
  });
});
