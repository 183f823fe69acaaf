import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ToolScreen } from '@/components/vault/tool-screen';
import { VisitBrowser } from '@/components/visits/visit-browser';

export default function ChoosePlaceScreen(): ReactNode {
  return (
    <ToolScreen tool="history">
      <VisitBrowser onOpen={(code) => router.push(`/tools/history/${code}`)} />
    </ToolScreen>
  );
}
