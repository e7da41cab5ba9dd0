import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DefectDetailResponse } from '@/api/generated';
import { IconTile, Row, RowGroup, Section, Text } from '@/components/ui';
import { formatSchedule } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { JobBadge, ReferencedJobBadge } from '@/features/jobs/job-badge';
import { useCalendar } from '@/features/session/clock';
import { useCurrentUser } from '@/features/session/context';

import { formatDayPhrase, SEVERITY_APPEARANCES } from './defect-display';

/** A defect's repair job, its resolution and each visit that found it. */
export function DefectHistory({
  defect,
}: {
  defect: DefectDetailResponse;
}): ReactNode {
  const calendar = useCalendar();
  const user = useCurrentUser();
  const { repairJob, resolvedAt, resolvedJobNumber } = defect;

  function canReadJob(technicianUid: string | null): boolean {
    return user.role === 'admin' || user.uid === technicianUid;
  }

  function getJobPressHandler(
    jobId: string | null,
    technicianUid: string | null,
  ): (() => void) | undefined {
    const canOpen = jobId && canReadJob(technicianUid);
    return canOpen ? () => router.navigate(`/jobs/${jobId}`) : undefined;
  }

  return (
    <>
      {repairJob && (
        <Section title="Repair job">
          <RowGroup>
            <Row
              title={`Job ${repairJob.jobNumber}`}
              subtitle={joinDetails(
                repairJob.assigneeName ?? 'No technician',
                formatSchedule(repairJob.scheduledAt, calendar),
              )}
              trailing={
                canReadJob(repairJob.assigneeUid) ? (
                  <ReferencedJobBadge job={repairJob} />
                ) : (
                  <JobBadge job={repairJob} />
                )
              }
              onPress={getJobPressHandler(repairJob.id, repairJob.assigneeUid)}
            />
          </RowGroup>
        </Section>
      )}
      <Section title="History">
        <RowGroup>
          {resolvedAt !== null && (
            <Row
              leading={<IconTile name="checkmark-circle" colorRole="success" />}
              title={`${resolvedJobNumber ? 'Fixed' : 'Resolved'} ${formatDayPhrase(resolvedAt, calendar)}`}
              subtitle={joinDetails(
                defect.resolvedByName,
                resolvedJobNumber !== null && `Job ${resolvedJobNumber}`,
              )}
              onPress={getJobPressHandler(
                defect.resolvedJobId,
                defect.resolvedByUid,
              )}
            >
              <HistoryNote text={defect.resolutionNote} />
            </Row>
          )}
          {defect.findings.map((finding) => {
            const { label, icon, colorRole } =
              SEVERITY_APPEARANCES[finding.severity];
            return (
              <Row
                key={finding.id}
                leading={<IconTile name={icon} colorRole={colorRole} />}
                title={`Failed ${formatDayPhrase(finding.foundAt, calendar)}`}
                subtitle={joinDetails(
                  finding.authorName,
                  `Job ${finding.jobNumber}`,
                  label,
                )}
                onPress={getJobPressHandler(finding.jobId, finding.authorUid)}
              >
                <HistoryNote text={finding.note} />
              </Row>
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}

function HistoryNote({ text }: { text: string }): ReactNode {
  return text.trim() ? <Text color="neutral">{text}</Text> : null;
}
