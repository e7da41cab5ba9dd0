import { useState, type ReactNode } from 'react';

import { DateTimeField } from '@/components/form/date-time-field';
import { RequestError } from '@/components/form/request-error';
import {
  Banner,
  Button,
  ChoiceRow,
  Header,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { addCalendarDays } from '@/domain/dates';
import { useCalendar } from '@/features/session/clock';

import { useExport, type ExportRequest } from './queries';

// An export is held in memory, and a firm's jobs grow without bound.
const DEFAULT_RANGE_DAYS = 30;

const KIND_OPTIONS = [
  {
    kind: 'lifts',
    title: 'Lifts',
    subtitle:
      'With buildings and one contact each. You can edit this file and import it again.',
  },
  {
    kind: 'jobs',
    title: 'Jobs',
    subtitle: 'With technician, times and who signed',
  },
  { kind: 'defects', title: 'Defects', subtitle: 'Open and resolved' },
] as const;

export function ExportScreen(): ReactNode {
  const { today } = useCalendar();
  const download = useExport();
  const [request, setRequest] = useState<ExportRequest>({
    kind: 'lifts',
    dateFrom: addCalendarDays(today, -DEFAULT_RANGE_DAYS),
    dateTo: today,
  });
  const { kind, dateFrom, dateTo } = request;
  const hasRange = kind === 'jobs' && Boolean(dateFrom ?? dateTo);
  const rangeError =
    hasRange && dateFrom && dateTo && dateFrom > dateTo
      ? 'Choose a date on or after the first one.'
      : null;

  function updateRequest(changes: Partial<ExportRequest>): void {
    if (download.isPending) return;
    download.reset();
    setRequest({ ...request, ...changes });
  }

  return (
    <Screen
      footer={
        <>
          <RequestError error={download.error} />
          {download.data?.isEmpty && (
            <Banner
              icon="information-circle"
              colorRole="info"
              title={
                hasRange
                  ? 'No jobs on these dates. Try a wider range.'
                  : `No ${kind} to export yet.`
              }
            />
          )}
          <Button
            label={`Export ${kind}`}
            icon="share-outline"
            variant="primary"
            isBusy={download.isPending}
            isDisabled={rangeError !== null}
            onPress={() => download.mutate(request)}
          />
        </>
      }
    >
      <Header title="Export records" />
      <ScrollContent>
        <Text color="neutral">
          Save or send a CSV file that opens in Excel.
        </Text>
        <RowGroup>
          {KIND_OPTIONS.map((option) => (
            <ChoiceRow
              key={option.kind}
              kind="radio"
              title={option.title}
              subtitle={option.subtitle}
              isChecked={option.kind === kind}
              onPress={() => updateRequest({ kind: option.kind })}
            />
          ))}
        </RowGroup>
        {kind === 'jobs' && (
          <>
            <DateTimeField
              mode="date"
              label="Scheduled from"
              placeholder="The first job"
              value={dateFrom ?? null}
              initialValue={today}
              onChange={(date) => updateRequest({ dateFrom: date })}
              onClear={() => updateRequest({ dateFrom: undefined })}
            />
            <DateTimeField
              mode="date"
              label="Scheduled until"
              placeholder="The last job"
              hint="Clear both dates to export every job, undated ones too. If you have years of jobs, export a year at a time."
              error={rangeError}
              value={dateTo ?? null}
              initialValue={today}
              onChange={(date) => updateRequest({ dateTo: date })}
              onClear={() => updateRequest({ dateTo: undefined })}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
