import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { ToolCard } from '@/components/vault/tool-card';
import { useWords } from '@/hooks/use-words';
import { VAULT_TOOLS } from '@/lib/settings/unlocks';

export default function VaultScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen isTab title={t('tabs.vault')}>
      <ScrollBody>
        {VAULT_TOOLS.map((tool) => (
          <ToolCard key={tool} tool={tool} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
