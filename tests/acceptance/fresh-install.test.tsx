import { screen } from '@testing-library/react-native';

import { TROPHIES } from '@/lib/trophies/trophies';

import { openApp, scrollThrough } from '../support/app';
import { newPhone } from '../support/phone';

describe('check 1: a fresh install', () => {
  beforeEach(() => openApp(newPhone(), '/stats'));

  it('shows a visit rate of 0 of 1,741', () => {
    expect(screen.getByText('Municipalities').parent).toHaveTextContent(/0 \/ 1,741/);
  });

  it('shows all 83 trophy slots', async () => {
    expect(await scrollThrough(/^Hidden trophy|, 0 \//)).toHaveLength(83);
  });

  it('shows each hidden trophy as its hint alone', async () => {
    const hints = TROPHIES.flatMap(({ hint }) => (hint ? `Hidden trophy, ${hint.en}` : []));

    expect((await scrollThrough(/^Hidden trophy/)).sort()).toEqual(hints.sort());
  });
});
