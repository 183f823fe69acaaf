import { screen } from '@testing-library/react-native';

import { openApp, tap } from '../support/app';
import { newPhone, settingsOf } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

describe('a new language', () => {
  it('applies at once', async () => {
    await openApp(newPhone(), '/language');

    await tap('日本語', 'radio');

    expect(screen.getByRole('heading')).toHaveTextContent('言語');
  });

  it('rewords the notices that the phone already holds', async () => {
    const phone = newPhone();
    await openApp(phone, '/language');

    await tap('日本語', 'radio');

    expect(phone.location.starts.at(-1).title).toBe('まちぞめが記録しています');
    expect(phone.notifier.notices.get('reminder').title).toBe('記録が止まっていませんか？');
  });
});

describe('appearance', () => {
  it('draws a preview in the option without saving it', async () => {
    const phone = await afterDayTrip();
    await openApp(phone, '/appearance');

    await tap('Sakura');

    expect(screen.getByRole('button', { name: 'Apply' })).toHaveStyle({ backgroundColor: '#A62A5C' });
    expect(settingsOf(phone).theme).toBe('system');
  });

  it('applies an unlocked option', async () => {
    await openApp(await afterDayTrip(), '/appearance');

    await tap('Sakura');
    await tap('Apply');

    expect(screen.getByRole('button', { name: 'Sakura, In use' })).toBeOnTheScreen();
  });

  it('previews a locked option with the trophy that opens it, in place of Apply', async () => {
    await openApp(newPhone(), '/preview/sakura');

    expect(screen.getByText('Earn “First Dip” to unlock')).toBeOnTheScreen();
    expect(screen.queryByText('Apply')).toBeNull();
  });

  it('does not name a hidden trophy that opens an option', async () => {
    await openApp(newPhone(), '/preview/snow');

    expect(screen.getByText('Earn a hidden trophy to unlock')).toBeOnTheScreen();
  });
});

it('unfolds an answer in the FAQ', async () => {
  await openApp(newPhone(), '/about');

  await tap('Why 1,741?');

  expect(screen.getByText(/792 cities/)).toBeOnTheScreen();
});

it.each(['/place/99999', '/prefecture/48', '/trophy/none', '/preview/none', '/nowhere'])(
  'says that there is nothing at %s',
  async (url) => {
    await openApp(newPhone(), url);

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
