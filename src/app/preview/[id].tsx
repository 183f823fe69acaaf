import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Preview } from '@/components/appearance/preview';
import { NotFound } from '@/components/shell/not-found';
import { APPEARANCE_GROUPS, choicesOf } from '@/lib/appearance/options';

export default function PreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const choice = APPEARANCE_GROUPS.flatMap(choicesOf).find((candidate) => candidate === id);
  return choice ? <Preview choice={choice} /> : <NotFound />;
}
