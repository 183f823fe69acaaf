import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTrophyNotices } from '@/hooks/use-trophy-notices';

import { ToastHost } from './toast-host';

export function Navigation(): ReactNode {
  useTrophyNotices();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}
