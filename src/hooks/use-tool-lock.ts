import { daysUntilTool, TOOL_OPENS_AFTER_DAYS, type VaultTool } from '@/lib/settings/unlocks';
import { useStored } from '@/store/use-stored';

import { useNow } from './use-query';
import { useWords } from './use-words';

/** Why a tool of the Vault is locked, in words. Null once it is open. */
export function useToolLock(tool: VaultTool): { condition: string; remaining?: string } | null {
  const { t } = useWords();
  const settings = useStored((stored) => stored.settings);
  const daysLeft = daysUntilTool(tool, settings, useNow());
  if (settings.difficulty !== 'high') return { condition: t('vault.highOnly') };
  if (daysLeft === 0) return null;
  return {
    condition: t('vault.opensAfter', { days: TOOL_OPENS_AFTER_DAYS[tool] }),
    remaining: t('common.daysLeft', { count: daysLeft }),
  };
}
