import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DateTimeField } from '@/components/form/date-time-field';
import { RequestError } from '@/components/form/request-error';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import {
  Banner,
  Button,
  Header,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import type { JobDetail } from '@/domain/job-detail';
import { useCalendar } from '@/features/session/clock';

import { getDeletionWarning } from './job-text';
import { JobTitle } from './job-title';
import { useReplaceJob } from './queries';

/** Deletes an active plan's job, which needs a date for its replacement. */
export function ReplaceJobScreen({
  detail: { job },
}: {
  detail: JobDetail;
}): ReactNode {
  const { today } = useCalendar();
  const replacement = useReplaceJob(job);
  // The screen under this one shows the deleted job.
  const replaceJob = useMutateAndGoBack(replacement, () => router.dismiss(2));
  const [replacementDate, setReplacementDate] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitForm(): void {
    setIsSubmitted(true);
    if (replacementDate) replaceJob(replacementDate);
  }

  return (
    <Screen
      footer={
        <>
          <RequestError error={replacement.error} />
          <Button
            label="Delete and replace"
            icon="trash"
            variant="destructive"
            isBusy={replacement.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Header title="Delete job" />
      <ScrollContent>
        <JobTitle job={job} />
        <Text color="neutral">
          This job belongs to an active maintenance plan, so a new job takes its
          place. To stop the visits, deactivate the plan instead.
        </Text>
        <DateTimeField
          mode="date"
          label="Date of the new job"
          placeholder="Choose a date"
          error={
            isSubmitted && !replacementDate
              ? 'Choose a date for the new job.'
              : null
          }
          value={replacementDate}
          initialValue={today}
          onChange={setReplacementDate}
        />
        <Banner
          icon="warning"
          colorRole="warning"
          title="Before you delete"
          detail={getDeletionWarning(job)}
        />
      </ScrollContent>
    </Screen>
  );
}
