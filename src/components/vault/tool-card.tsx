import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/use-look';
import { useToolLock } from '@/hooks/use-tool-lock';
import { useWords } from '@/hooks/use-words';
import type { VaultTool } from '@/lib/settings/unlocks';

const ICONS = { history: CalendarClock, 'next-move': Compass, replay: Play, rings: Target };

export function ToolCard({ tool }: { tool: VaultTool }): ReactNode {
  const { t } = useWords();
  const { controlRadius } = useLook();
  const lock = useToolLock(tool);
  return (
    <Tappable disabled={lock !== null} onPress={() => router.push(`/tools/${tool}`)}>
      <Card flexDirection="row" items="center">
        <View p={12} rounded={controlRadius} bg={lock ? '$well' : '$primary'}>
          <Icon glyph={ICONS[tool]} color={lock ? 'muted' : 'onStrong'} size={24} />
        </View>
        <YStack flex={1} gap={2}>
          <Text size="title">{t(`vault.tools.${tool}`)}</Text>
          <Text size="note" color="$muted">
            {t(`vault.purposes.${tool}`)}
          </Text>
          {lock && (
            <Text size="caption" bold color="$primary">
              {[lock.condition, lock.remaining].filter(Boolean).join('\n')}
            </Text>
          )}
        </YStack>
        <Icon glyph={lock ? Lock : ChevronRight} color="muted" size={20} />
      </Card>
    </Tappable>
  );
}
