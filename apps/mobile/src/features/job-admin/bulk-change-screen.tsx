import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { RequestError } from '@/components/form/request-error';
import { GroupedList } from '@/components/list/grouped-list';
import {
  Badge,
  Banner,
  Button,
  ButtonRow,
  Header,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { formatDate } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { computeDueDate } from '@/domain/plans';
import { formatCount, joinDetails } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';

import { BULK_ACTIONS, type BulkAction } from './bulk-actions';
import { BulkChangeFields } from './bulk-change-fields';
import type { BulkChange, BulkResults } from './bulk-requests';
import { useBulkChange } from './queries';
import { useActivePlan } from './use-active-plan';

interface BulkChangeScreenProps {
  action: BulkAction;
  jobs: JobSummary[];
  onClose: (hasResults: boolean) => void;
}

/** Confirms a change to the selected jobs, then shows the result for each. */
export function BulkChangeScreen({
  action,
  jobs,
  onClose,
}: BulkChangeScreenProps): ReactNode {
  const { verb, resultLabel } = BULK_ACTIONS[action];
  const request = useBulkChange();
  const [change, setChange] = useState<BulkChange | null>(
    action === 'close' ? { action } : null,
  );
  const [results, setResults] = useState<BulkResults | null>(null);
  const changedJobs = jobs.filter((job) => results?.[job.id] === null);
  const remainingJobs = jobs.filter((job) => results?.[job.id] !== null);
  const isComplete = remainingJobs.length === 0;

  function closeScreen(): void {
    if (!request.isPending) onClose(results !== null);
  }

  // This screen shares the list's route, so Android back must return to the list.
  usePreventRemove(true, closeScreen);

  function sendRemainingJobs(): void {
    if (!change) return;
    request.mutate(
      { jobs: remainingJobs, change },
      { onSuccess: (newResults) => setResults({ ...results, ...newResults }) },
    );
  }

  return (
    <Screen
      footer={
        <>
          <RequestError error={request.error} />
          {results ? (
            <ButtonRow>
              {!isComplete && (
                <Button
                  label={`Retry ${formatCount(remainingJobs.length, 'job')}`}
                  isBusy={request.isPending}
                  onPress={sendRemainingJobs}
                />
              )}
              <Button
                label="Done"
                variant="primary"
                isDisabled={request.isPending}
                onPress={closeScreen}
              />
            </ButtonRow>
          ) : (
            <Button
              label={`Confirm and ${verb.toLowerCase()}`}
              variant="primary"
              isDisabled={!change}
              isBusy={request.isPending}
              onPress={sendRemainingJobs}
            />
          )}
        </>
      }
    >
      <Header
        title={`${verb} ${formatCount(jobs.length, 'job')}`}
        onBack={closeScreen}
      />
      <GroupedList
        header={
          results ? (
            <Banner
              icon={isComplete ? 'checkmark-circle' : 'alert-circle'}
              colorRole={isComplete ? 'success' : 'warning'}
              title={`${resultLabel} ${changedJobs.length} of ${formatCount(jobs.length, 'job')}`}
            />
          ) : (
            <BulkChangeFields
              action={action}
              jobs={jobs}
              change={change}
              onChange={setChange}
            />
          )
        }
        groups={[
          { key: 'remaining', items: remainingJobs },
          { key: 'changed', items: changedJobs },
        ]}
        getItemKey={(job) => job.id}
        renderItem={(job) => (
          <BulkJobRow job={job} action={action} result={results?.[job.id]} />
        )}
        emptyState={null}
        scrollResetKey={results ? 'results' : 'confirmation'}
      />
    </Screen>
  );
}

interface BulkJobRowProps {
  job: JobSummary;
  action: BulkAction;
  /** Undefined until the change has been sent. */
  result?: BulkResults[string];
}

function BulkJobRow({ job, action, result }: BulkJobRowProps): ReactNode {
  const { today } = useCalendar();
  const plan = useActivePlan(job);
  const names = {
    title: job.liftName,
    subtitle: joinDetails(`#${job.jobNumber}`, job.buildingName),
    isTruncated: true,
  };
  if (result)
    return (
      <Row
        {...names}
        trailing={
          <Badge label="Failed" icon="close-circle" colorRole="danger" />
        }
      >
        <Text variant="caption" color="danger">
          {result}
        </Text>
      </Row>
    );
  return (
    <Row
      {...names}
      trailing={
        result === null && (
          <Badge
            label={BULK_ACTIONS[action].resultLabel}
            icon="checkmark-circle"
            colorRole="success"
          />
        )
      }
    >
      {action === 'close' && (
        <Text variant="caption" color="neutral">
          {plan
            ? `Next job on ${formatDate(computeDueDate(plan, today))}`
            : 'No plan follows this job'}
        </Text>
      )}
    </Row>
  );
}
