import { isBlocked, statusOf } from '@/lib/recording/status';

test.each([
  [{}, 'recording', false],
  [{ permission: 'while-using' }, 'while-using', false],
  [{ precise: false }, 'approximate', false],
  [{ permission: 'while-using', precise: false }, 'approximate', false],
  [{ permission: 'undetermined' }, 'not-asked', true],
  [{ permission: 'denied', precise: false }, 'denied', true],
  [{ servicesEnabled: false }, 'services-off', true],
  [{ servicesEnabled: false, permission: 'denied' }, 'services-off', true],
])('access with %o reads as %s, and blocked is %s', (access, status, blocked) => {
  expect(statusOf({ permission: 'always', precise: true, servicesEnabled: true, ...access })).toBe(status);
  expect(isBlocked(status)).toBe(blocked);
});
