import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TierBadge } from '@/components/ui/tier-badge';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { codesByTier } from '@/lib/stats/by-tier';
import { TIERS } from '@/lib/tiers/tier';
import type { Visits } from '@/lib/tiers/visits';

export function TierCard({ visits }: { visits: Visits }): ReactNode {
  const { format } = useWords();
  const { dye, radius } = useLook();
  const codes = codesByTier(visits.municipality.values());
  return (
    <Card>
      <XStack aria-hidden height={20} rounded={Math.min(radius, 6)} overflow="hidden" bg="$well">
        {TIERS.map((tier) => (
          <View key={tier} grow={codes[tier].length} bg={dye[tier]} />
        ))}
      </XStack>
      <XStack flexWrap="wrap" columnGap={20} rowGap={6}>
        {TIERS.map((tier) => (
          <XStack key={tier} items="center" gap={6}>
            <TierBadge tier={tier} />
            <Text bold>{format.number(codes[tier].length)}</Text>
          </XStack>
        ))}
      </XStack>
    </Card>
  );
}
