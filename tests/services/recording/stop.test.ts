import { checkRecording, resumeRecording, startRecorder } from '@/services/recorder';

import { at, KAWAGUCHI, OTA, SETAGAYA } from '../../support/geography';
import { arrive, newPhone, sessionsOf, stay, visitTo, wait } from '../../support/phone';
import { staysOf, tablesOf } from '../../support/records';
import { DAY, heldFixes, HOUR, passThrough, returnWith } from '../../support/travel';

test.each([{ permission: 'denied' }, { servicesEnabled: false }])(
  'finding %o ends the session at the last check that found recording working',
  async (access) => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 30);
    await checkRecording(phone);
    wait(phone, DAY);
    await returnWith(phone, access);
    expect(staysOf(phone)).toEqual([[SETAGAYA.code, 30]]);
  },
);

test('a stop ends the session at its last fix when that came after the last check', async () => {
  const phone = newPhone();
  await checkRecording(phone);
  await passThrough(phone, [at(5), at(6)], 45);
  await returnWith(phone, { permission: 'denied' });
  expect(staysOf(phone)).toEqual([[SETAGAYA.code, 45]]);
});

test.each([
  ['while-using', 0],
  ['always', 'open'],
])('a new launch with %s leaves the stay at %s', async (permission, length) => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, DAY);
  startRecorder(phone);
  await returnWith(phone, { permission });
  expect(staysOf(phone)).toEqual([[SETAGAYA.code, length]]);
});

test('a return with "while using" to an app that was still running keeps the session open', async () => {
  const phone = newPhone();
  await returnWith(phone, { permission: 'while-using' });
  await stay(phone, SETAGAYA, HOUR);
  await resumeRecording(phone);
  expect(staysOf(phone)).toEqual([[SETAGAYA.code, 'open']]);
});

test('a fix that beats the launch check does not stretch a session over the time the app was closed', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, DAY);
  phone.location.access.permission = 'while-using';
  phone.inForeground = true;
  startRecorder(phone);
  await arrive(phone, OTA);
  expect(staysOf(phone)).toEqual([
    [SETAGAYA.code, 0],
    [OTA.code, 'open'],
  ]);
});

test('nothing is written while permission is denied', async () => {
  const phone = newPhone();
  await returnWith(phone, { permission: 'denied' });
  const before = tablesOf(phone);
  await passThrough(phone, [SETAGAYA, OTA]);
  expect(tablesOf(phone)).toEqual(before);
});

test('a cached fix from before a stop counts from when recording resumed', async () => {
  const phone = newPhone();
  const cached = heldFixes(phone, [SETAGAYA]);
  await returnWith(phone, { permission: 'denied' });
  wait(phone, 7 * DAY);
  await returnWith(phone, { permission: 'always' });
  await phone.location.deliver(cached);
  expect(sessionsOf(phone)).toMatchObject([{ start: phone.time, end: null }]);
});

test('a trip that is delivered only after a stop keeps its towns, and resumes in the last one', async () => {
  const phone = newPhone();
  const trip = heldFixes(phone, [SETAGAYA, OTA, KAWAGUCHI]);
  wait(phone, DAY);
  await returnWith(phone, { permission: 'while-using' });
  await phone.location.deliver(trip);
  expect(staysOf(phone)).toEqual([
    [SETAGAYA.code, 10],
    [OTA.code, 0],
    [KAWAGUCHI.code, 'open'],
  ]);
  expect(visitTo(phone, KAWAGUCHI).totalMs).toBe(0);
});

test('a vague fix near a border resumes recording in the town where it stopped', async () => {
  const phone = newPhone();
  await stay(phone, at(9.5), DAY);
  await returnWith(phone, { permission: 'while-using' });
  await arrive(phone, at(9.5), 1400);
  expect(staysOf(phone).at(-1)).toEqual([SETAGAYA.code, 'open']);
});
