import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLook } from '@/hooks/use-look';

import { PAGE_MARGIN } from './screen';

export function ScrollBody({ centred, children }: { centred?: boolean; children: ReactNode }): ReactNode {
  const { spacing } = useLook();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { gap: spacing, paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: bottomInset + PAGE_MARGIN },
        centred && { flexGrow: 1, justifyContent: 'center' },
      ]}
    >
      {children}
    </ScrollView>
  );
}
