import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';

import { BareInput } from './bare-input';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { IconButton } from './icon-button';

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }): ReactNode {
  const { t } = useWords();
  const { controlRadius, edge } = useLook();
  return (
    <XStack items="center" pl={14} py={2} bg="$card" rounded={controlRadius} {...edge}>
      <Icon glyph={Search} size={20} />
      <BareInput
        role="searchbox"
        aria-label={t('visits.search')}
        placeholder={t('visits.search')}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} color="muted" onPress={() => onChange('')} />
      )}
    </XStack>
  );
}

export function NoMatch(): ReactNode {
  const { t } = useWords();
  return <EmptyState icon={Search} title={t('visits.noMatch')} body={t('visits.noMatchBody')} />;
}
