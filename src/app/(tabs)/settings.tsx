import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';

import { TransitChip } from '@/components/corrections/transit-chip';
import { StoppedBanner } from '@/components/map/stopped-banner';
import { FrequentRows } from '@/components/settings/frequent-rows';
import { LocationNotice } from '@/components/settings/location-notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/hooks/use-services';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { useStored } from '@/store/use-stored';

export default function SettingsScreen(): ReactNode {
  const { t, format } = useWords();
  const { appVersion } = useServices();
  const { difficulty, theme, language } = useStored((stored) => stored.settings);
  const towns = useVisits().visits.municipality.size;

  return (
    <Screen isTab title={t('tabs.settings')}>
      <ScrollBody>
        <StoppedBanner />
        <LocationNotice />
        <TransitChip />
        <FrequentRows />
        <RowGroup>
          <Row
            icon={Gauge}
            title={t('settings.recording')}
            value={t(`difficulty.names.${difficulty}`)}
            onPress={() => router.push('/recording')}
          />
          <Row
            icon={Palette}
            title={t('settings.appearance')}
            value={t(`appearance.options.${theme}`)}
            onPress={() => router.push('/appearance')}
          />
          <Row
            icon={Database}
            title={t('settings.data')}
            value={t('settings.towns', { count: towns, number: format.number(towns) })}
            onPress={() => router.push('/data')}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon={Languages}
            title={t('settings.language')}
            value={t(`settings.languages.${language}`)}
            onPress={() => router.push('/language')}
          />
          <Row icon={Info} title={t('settings.about')} value={appVersion} onPress={() => router.push('/about')} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
