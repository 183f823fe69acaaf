import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { XStack } from 'tamagui';

import { ExportProgress } from '@/components/data/export-progress';
import { ImportSheet } from '@/components/data/import-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useExport } from '@/hooks/use-export';
import { useImport } from '@/hooks/use-import';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { FileKind } from '@/services/interfaces/file-exchange';

const ICONS = { csv: FileSpreadsheet, geojson: FileBraces, backup: Archive };

export default function DataScreen(): ReactNode {
  const { t } = useWords();
  const { palette } = useLook();
  const { progress, start } = useExport();
  const importing = useImport();
  const disabled = progress !== null || importing.step !== 'idle';

  const exportRow = (kind: FileKind): ReactNode => (
    <Row
      icon={ICONS[kind]}
      title={t(`data.kinds.${kind}`)}
      detail={t(`data.purposes.${kind}`)}
      disabled={disabled}
      onPress={() => start(kind)}
    />
  );

  const workInHand = (): ReactNode => {
    if (progress !== null) return <ExportProgress share={progress} />;
    if (importing.step !== 'reading' && importing.step !== 'merging') return null;
    return (
      <XStack gap={12}>
        <ActivityIndicator color={palette.primary} />
        <Text role="status" bold flex={1}>
          {t(`data.${importing.step}`)}
        </Text>
      </XStack>
    );
  };

  return (
    <Screen title={t('settings.data')} footer={workInHand()}>
      <ScrollBody>
        <Section title={t('data.exportSection')}>
          <RowGroup>
            {exportRow('csv')}
            {exportRow('geojson')}
          </RowGroup>
        </Section>
        <Section title={t('data.carrySection')} note={t('data.carryNote')}>
          <RowGroup>
            {exportRow('backup')}
            <Row
              icon={ArchiveRestore}
              title={t('data.restore')}
              detail={t('data.restorePurpose')}
              disabled={disabled}
              onPress={() => importing.pick('backup')}
            />
            <Row
              icon={FileInput}
              title={t('data.importCsv')}
              detail={t('data.importPurpose')}
              disabled={disabled}
              onPress={() => importing.pick('csv')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <Row
            destructive
            icon={Trash}
            title={t('deleteAll.title')}
            disabled={disabled}
            onPress={() => router.push('/delete-all')}
          />
        </RowGroup>
      </ScrollBody>
      <ImportSheet flow={importing} />
    </Screen>
  );
}
