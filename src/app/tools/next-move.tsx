import type { ReactNode } from 'react';

import { NextMove } from '@/components/vault/next-move';
import { ToolScreen } from '@/components/vault/tool-screen';

export default function NextMoveScreen(): ReactNode {
  return (
    <ToolScreen tool="next-move">
      <NextMove />
    </ToolScreen>
  );
}
