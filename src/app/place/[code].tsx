import { router, useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { NotFound } from '@/components/shell/not-found';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SessionCard } from '@/components/visits/session-card';
import { VisitSummary } from '@/components/visits/visit-summary';
import { latestSessionsOf } from '@/db/sessions';
import { useAttempt } from '@/hooks/use-attempt';
import { useQuery } from '@/hooks/use-query';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { findArea } from '@/lib/areas/catalogue';
import type { StoredSession } from '@/lib/recording/session';
import { deleteManualVisit } from '@/services/edits';

/** A home town has thousands of sessions, so more are read only as the list nears its end. */
const SESSIONS_PER_STEP = 100;

export default function PlaceScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { t, format } = useWords();
  const attempt = useAttempt();
  const { visits, now } = useVisits();
  const [limit, setLimit] = useState(SESSIONS_PER_STEP);
  const sessions = useQuery(latestSessionsOf, code, limit);
  const [deleting, setDeleting] = useState<{ session: StoredSession; open: boolean }>();

  if (findArea(code)?.level !== 'municipality') return <NotFound />;
  return (
    <Screen title={format.area(code)}>
      <ListBody
        data={sessions}
        keyExtractor={(session) => String(session.id)}
        renderItem={({ item }) => (
          <SessionCard session={item} now={now} onDelete={() => setDeleting({ session: item, open: true })} />
        )}
        onEndReached={() => setLimit(sessions.length + SESSIONS_PER_STEP)}
        ListHeaderComponent={
          <YStack gap={16} pb={8}>
            <Card>
              <VisitSummary code={code} visits={visits} />
            </Card>
            {sessions.length > 0 && <Section title={t('place.sessions')} />}
          </YStack>
        }
        ListEmptyComponent={
          <EmptyState icon={Footprints} title={t('place.noSessions')} body={t('place.noSessionsBody')}>
            <Button title={t('manual.title')} onPress={() => router.push(`/add-visit?code=${code}`)} />
          </EmptyState>
        }
      />
      {deleting && (
        <ConfirmSheet
          open={deleting.open}
          title={t('place.deleteTitle')}
          body={`${format.area(code)} · ${format.date(deleting.session.start, 'dateTime')}`}
          confirmTitle={t('place.deleteConfirm')}
          onConfirm={() => attempt((services) => deleteManualVisit(services, deleting.session.id))}
          onClose={() => setDeleting({ ...deleting, open: false })}
        />
      )}
    </Screen>
  );
}
