import type { ReactNode } from 'react';

import { Replay } from '@/components/vault/replay';
import { ToolScreen } from '@/components/vault/tool-screen';

export default function ReplayScreen(): ReactNode {
  return (
    <ToolScreen tool="replay">
      <Replay />
    </ToolScreen>
  );
}
