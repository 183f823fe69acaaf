import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/not-found';
import { PlaceHistory } from '@/components/vault/place-history';
import { ToolScreen } from '@/components/vault/tool-screen';
import { findArea } from '@/lib/areas/catalogue';

export default function PlaceHistoryScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  if (findArea(code)?.level !== 'municipality') return <NotFound />;
  return (
    <ToolScreen tool="history">
      <PlaceHistory code={code} />
    </ToolScreen>
  );
}
