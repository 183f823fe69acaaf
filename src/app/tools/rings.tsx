import type { ReactNode } from 'react';

import { YearlyRings } from '@/components/vault/yearly-rings';
import { ToolScreen } from '@/components/vault/tool-screen';

export default function YearlyRingsScreen(): ReactNode {
  return (
    <ToolScreen tool="rings">
      <YearlyRings />
    </ToolScreen>
  );
}
