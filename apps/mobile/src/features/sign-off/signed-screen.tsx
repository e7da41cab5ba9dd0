import { router, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import {
  Button,
  EmptyState,
  Header,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '@/components/ui';
import type { JobView } from '@/domain/job-view';
import { openJobFromToday } from '@/features/jobs/use-job-navigation';
import { SyncBadge } from '@/features/sync-status/sync-badge';
import { JobRow } from '@/features/today/job-row';
import { useAgenda } from '@/features/today/use-agenda';

import { SheetPdfButtons } from './sheet-pdf-buttons';
import { SignatureSection } from './signature-section';

function returnToToday(): void {
  router.dismissTo('/');
}

export function SignedScreen({ job }: { job: JobView }): ReactNode {
  const { nextJob } = useAgenda();
  const navigation = useNavigation();

  // Android's back button would otherwise lead through the locked sheet and checklist.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        returnToToday();
      }),
    [navigation],
  );

  return (
    <Screen
      footer={
        <Button
          label="Back to Today"
          variant="primary"
          onPress={returnToToday}
        />
      }
    >
      <Header
        title={`Job ${job.jobNumber}`}
        action={<SyncBadge />}
        onBack={returnToToday}
      />
      <ScrollContent>
        <EmptyState
          icon="checkmark-circle"
          colorRole="success"
          title="Job signed"
          message={`${job.liftName}, ${job.buildingName}`}
        />
        {nextJob && (
          <Section title="Next job">
            <RowGroup>
              <JobRow
                job={nextJob}
                onPress={() => openJobFromToday(nextJob.id)}
              />
            </RowGroup>
          </Section>
        )}
        <SignatureSection job={job} />
        <Section title="Job sheet">
          <SheetPdfButtons jobId={job.id} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
