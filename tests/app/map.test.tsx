import { screen, userEvent } from '@testing-library/react-native';

import { colourOf, moveTo, openApp, settle, tap } from '../support/app';
import { KAWAGUCHI, NAHA, OTA } from '../support/geography';
import { newPhone } from '../support/phone';
import { afterDayTrip, underHigh } from '../support/travellers';

async function tapArea({ code }) {
  await userEvent.press(screen.getByTestId(`area-${code}`));
  await settle();
}

it('tells of a tapped town in a sheet', async () => {
  await openApp(await afterDayTrip());

  await tapArea(KAWAGUCHI);

  expect(screen.getByLabelText('Kawaguchi')).toHaveTextContent(
    /Saitama.*Stay.*Total stay3 h.*Visits1.*First visitJun 1, 2026.*Last visitJun 1, 2026/,
  );
});

it('says that a grey town is not dyed yet', async () => {
  await openApp(newPhone());

  await tapArea(NAHA);

  expect(screen.getByLabelText('Naha')).toHaveTextContent(/Not dyed yet/);
});

it('dyes a prefecture in the highest tier of its towns', async () => {
  await openApp(await afterDayTrip());

  await tap('Prefectures', 'radio');

  expect(colourOf({ code: '13' })).toBe('stop-by');
});

it('links the sheet to Place history under High', async () => {
  await openApp(await underHigh(0));
  await tapArea(KAWAGUCHI);

  await tap('Place history');

  expect(screen.getByText('1 visit · 3 h')).toBeOnTheScreen();
});

it('moves the dot with the phone', async () => {
  const phone = await afterDayTrip();
  await openApp(phone);

  await moveTo(phone, OTA);

  expect(screen.getByTestId('map').props.position).toMatchObject({ lat: OTA.lat, lon: OTA.lon });
});

it('recentres on the phone', async () => {
  const phone = newPhone();
  await openApp(phone);
  await moveTo(phone, OTA);

  await tap('Go to my position');

  expect(screen.getByTestId('map').props.camera.center).toEqual({ lat: OTA.lat, lon: OTA.lon });
});
