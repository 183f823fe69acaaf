import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useToolLock } from '@/hooks/use-tool-lock';
import { useWords } from '@/hooks/use-words';
import type { VaultTool } from '@/lib/settings/unlocks';

/** The lock is on the tool's own screen, so that no link gets round it. */
export function ToolScreen({ tool, children }: { tool: VaultTool; children: ReactNode }): ReactNode {
  const { t } = useWords();
  const lock = useToolLock(tool);
  return (
    <Screen title={t(`vault.tools.${tool}`)}>
      {lock ? <EmptyState icon={Lock} title={lock.remaining ?? t('vault.locked')} body={lock.condition} /> : children}
    </Screen>
  );
}
