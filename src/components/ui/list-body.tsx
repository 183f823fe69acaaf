import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { useBottomInset } from '@/hooks/use-bottom-inset';

import { PAGE_MARGIN } from './screen';

type Props<Item> = FlashListProps<Item> & {
  /** The list returns to its top whenever this changes. */
  topKey?: string;
};

export function ListBody<Item>({ topKey, ...props }: Props<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);

  return (
    <FlashList
      ref={list}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // On by default, and then a new order scrolls after whichever row was at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 8,
        paddingBottom: bottomInset + PAGE_MARGIN,
      }}
      {...props}
    />
  );
}
