import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_APPEARANCE, type Appearance } from '@/lib/appearance/options';
import { useStored } from '@/store/use-stored';
import { lookOf, type Look } from '@/theme/look';

export const LookContext = createContext<Look>(lookOf(DEFAULT_APPEARANCE, 'light'));

/** The look to draw with here. Inside a preview, that is the previewed one. */
export function useLook(): Look {
  return use(LookContext);
}

/** The look of the user's saved choices, with any that are being tried out. */
export function useChosenLook(tryingOut?: Partial<Appearance>): Look {
  const settings = useStored((stored) => stored.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return lookOf({ ...settings, ...tryingOut }, systemScheme);
}
