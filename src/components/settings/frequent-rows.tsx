import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState, type ReactNode } from 'react';

import { TransitSheet } from '@/components/corrections/transit-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { readRecorderState } from '@/db/documents';
import { useQuery } from '@/hooks/use-query';
import { useRecordingRemedy } from '@/hooks/use-recording-remedy';
import { useTransitWindow } from '@/hooks/use-transit-window';
import { useWords } from '@/hooks/use-words';
import { useRecordingStatus } from '@/store/use-recording-status';

export function FrequentRows(): ReactNode {
  const { t, format } = useWords();
  const { status } = useRecordingStatus();
  const remedy = useRecordingRemedy(status);
  const { lastFix } = useQuery(readRecorderState);
  const window = useTransitWindow();
  const [isSheetOpen, setSheetOpen] = useState(false);

  const transitValue = (): string => {
    if (!window) return t('transit.off');
    return window.end === null ? t('transit.noEnd') : t('transit.until', { time: format.date(window.end, 'time') });
  };

  return (
    <>
      <RowGroup>
        <Row icon={TrainFront} title={t('transit.title')} value={transitValue()} onPress={() => setSheetOpen(true)} />
        <Row
          icon={ListChecks}
          title={t('tidyUp.title')}
          value={t('tidyUp.period')}
          onPress={() => router.push('/tidy-up')}
        />
        <Row icon={MapPinPlus} title={t('manual.title')} onPress={() => router.push('/add-visit')} />
        <Row
          icon={Navigation}
          title={t('status.title')}
          detail={lastFix ? t('status.lastFix', { when: format.date(lastFix.time, 'dateTime') }) : t('status.noFix')}
          value={status ? t(`status.values.${status}`) : undefined}
          onPress={remedy.onPress}
        />
      </RowGroup>
      <TransitSheet open={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
}
