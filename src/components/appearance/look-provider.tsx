import type { ReactNode } from 'react';
import { Theme } from 'tamagui';

import { LookContext } from '@/hooks/use-look';
import type { Look } from '@/theme/look';

/** Draws its children in this look, through both Tamagui's tokens and `useLook`. */
export function LookProvider({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  return (
    <LookContext value={look}>
      <Theme name={look.theme}>{children}</Theme>
    </LookContext>
  );
}
