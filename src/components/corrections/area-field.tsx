import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { View } from 'tamagui';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { ListBody } from '@/components/ui/list-body';
import { ListCard } from '@/components/ui/list-card';
import { PAGE_MARGIN, Screen } from '@/components/ui/screen';
import { NoMatch, SearchField } from '@/components/ui/search-field';
import { Spread } from '@/components/ui/spread';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import type { Area } from '@/lib/areas/area';
import { areaMatcher } from '@/lib/areas/search';

type Props = { label: string; areas: Area[]; code: string; error?: string; onChange(code: string): void };

/** A form field that opens a searchable list of areas. */
export function AreaField({ label, areas, code, error, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const [isOpen, setOpen] = useState(false);
  const shown = code ? format.area(code) : t('manual.choose');
  const close = (): void => setOpen(false);
  const pick = (picked: string): void => {
    close();
    onChange(picked);
  };

  return (
    <Field label={label} error={error}>
      <Tappable
        label={`${label}: ${shown}`}
        disabled={areas.length === 0}
        opacity={areas.length === 0 ? 0.45 : 1}
        onPress={() => setOpen(true)}
        flex={1}
        flexDirection="row"
        items="center"
        px={12}
      >
        <Text flex={1} color={code ? '$text' : '$muted'}>
          {shown}
        </Text>
        <Icon glyph={ChevronDown} color="muted" size={20} />
      </Tappable>
      <Modal visible={isOpen} animationType="fade" onRequestClose={close}>
        <Screen title={label} onBack={close}>
          <AreaChoices areas={areas} onPick={pick} />
        </Screen>
      </Modal>
    </Field>
  );
}

function AreaChoices({ areas, onPick }: { areas: Area[]; onPick(code: string): void }): ReactNode {
  const { format } = useWords();
  const [query, setQuery] = useState('');
  return (
    <>
      <View px={PAGE_MARGIN} py={4}>
        <SearchField query={query} onChange={setQuery} />
      </View>
      <ListBody
        topKey={query}
        data={areas.filter(areaMatcher(query))}
        keyExtractor={(area) => area.code}
        ListEmptyComponent={<NoMatch />}
        renderItem={({ item }) => (
          <ListCard onPress={() => onPick(item.code)}>
            <Spread flex={1}>
              <Text bold>{format.area(item.code)}</Text>
              <Text size="note" color="$muted">
                {format.otherName(item.code)}
              </Text>
            </Spread>
          </ListCard>
        )}
      />
    </>
  );
}
