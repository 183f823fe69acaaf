import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Vault from 'lucide-react-native/icons/vault';
import { use, type ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { useStored } from '@/store/use-stored';
import { MOST_GROWTH } from '@/theme/type-scale';

export const TABS = [
  { name: 'index', icon: MapIcon },
  { name: 'visits', icon: List },
  { name: 'stats', icon: ChartPie },
  { name: 'vault', icon: Vault },
  { name: 'settings', icon: Settings },
] as const;

export function TabPill({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { controlRadius, edge } = useLook();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isHigh = useStored((stored) => stored.settings.difficulty === 'high');

  return (
    <View
      position="absolute"
      b={0}
      l={12}
      r={12}
      pb={insets.bottom + 8}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <XStack role="tablist" bg="$card" rounded={controlRadius * 1.25} p={4} {...edge}>
        {TABS.map(({ name, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route || (name === 'vault' && !isHigh)) return null;
          const isCurrent = route === state.routes[state.index];
          const ink = isCurrent ? 'primary' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              selected={isCurrent}
              onPress={() => navigateToTab(route.key)}
              flex={1}
              items="center"
              py={6}
              rounded={controlRadius}
              bg={isCurrent ? '$well' : 'transparent'}
            >
              <Icon glyph={icon} color={ink} />
              <Text
                size="caption"
                bold={isCurrent}
                color={`$${ink}`}
                numberOfLines={1}
                maxFontSizeMultiplier={MOST_GROWTH.tab}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </XStack>
    </View>
  );
}
