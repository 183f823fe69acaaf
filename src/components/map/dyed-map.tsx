import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLook } from '@/hooks/use-look';
import { useHandedIn } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';
import type { MapSurfaceProps } from '@/services/interfaces/map-surface';

/** The handed-in map, with the bundled shapes and the user's colours. */
export function DyedMap(props: Omit<MapSurfaceProps, 'shapeUrls' | 'paint' | 'language'>): ReactNode {
  const { services, MapSurface } = useHandedIn();
  const { t, language } = useWords();
  const { mapPaint, palette } = useLook();
  const [shapes, setShapes] = useState<MapSurfaceProps['shapeUrls'] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (shapes === 'loading') services.boundaries.shapeUrls().then(setShapes, () => setShapes('failed'));
  }, [services, shapes]);

  if (typeof shapes === 'object')
    return <MapSurface {...props} shapeUrls={shapes} paint={mapPaint} language={language} />;
  return (
    <YStack flex={1} justify="center" bg="$page">
      {shapes === 'loading' ? (
        <ActivityIndicator color={palette.primary} />
      ) : (
        <EmptyState icon={MapPinOff} title={t('map.loadFailed')}>
          <Button title={t('common.tryAgain')} onPress={() => setShapes('loading')} />
        </EmptyState>
      )}
    </YStack>
  );
}
