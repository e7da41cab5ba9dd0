import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AutosaveField } from '@/components/form/autosave-field';
import {
  Figure,
  FigureRow,
  Header,
  Screen,
  ScrollContent,
  Section,
  TextSection,
  TitleBlock,
} from '@/components/ui';
import { countGrades } from '@/domain/checklist';
import { formatDate, formatMinutes, getLocalDate } from '@/domain/dates';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import { isAwaitingSignOff } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { EarlierDefectSections } from '@/features/defects/earlier-defect-sections';
import { FailedItemsSection } from '@/features/jobs/failed-items-section';
import { FailureFigure } from '@/features/jobs/job-figures';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { ChangedItemsSection } from './changed-items-section';
import { DeclineBanner } from './decline-banner';
import { LabourField } from './labour-field';
import { ReviewFooter } from './review-footer';
import { ServiceBanner, ServiceSection } from './service-section';
import { SignatureSection } from './signature-section';
import { SignerSection } from './signer-section';
import { useSheet } from './use-sheet';

export function ReviewScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job, entries, isAssigned } = detail;
  const { timeZone, today } = useCalendar();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const state = useSheet(detail);
  const { sheet, isLabourEdited, saveDraft } = state;
  const counts = countGrades(entries);
  const visitDate = job.startedAt
    ? getLocalDate(job.startedAt, timeZone)
    : today;
  const isAdmin = useIsAdmin();
  const canSignOff = isAssigned
    ? job.status === 'in_progress'
    : isAdmin && isAwaitingSignOff(job);

  return (
    <Screen
      footer={canSignOff && <ReviewFooter detail={detail} state={state} />}
    >
      <Header title="Job sheet" action={<SyncBadge />} />
      <ScrollContent ref={scrollViewRef}>
        <TitleBlock
          title={job.liftName}
          subtitle={joinDetails(
            job.buildingName,
            JOB_TYPE_LABELS[job.type],
            formatDate(visitDate),
          )}
        />
        <FigureRow>
          <Figure label="Passed" value={counts.pass} color="success" />
          <FailureFigure label="Failed" count={counts.fail} />
          <Figure label="N/A" value={counts.na} />
        </FigureRow>
        <DeclineBanner job={job} />
        <ChangedItemsSection detail={detail} />
        {canEditJob(detail) ? (
          <ServiceSection state={state} />
        ) : (
          <ServiceBanner sheet={sheet} />
        )}
        <FailedItemsSection detail={detail} />
        <EarlierDefectSections
          job={job}
          outcome={sheet.outcome}
          canMarkFixed={canEditJob(detail)}
        />
        {canEditJob(detail) ? (
          <>
            <Section title="Your notes">
              <AutosaveField
                label="Your notes"
                isLabelHidden
                placeholder="What you did, and anything that the manager should know"
                multiline
                value={sheet.technicianNotes}
                onSave={(technicianNotes) => saveDraft({ technicianNotes })}
              />
            </Section>
            <LabourField
              minutes={sheet.labourMinutes}
              isEdited={isLabourEdited}
              onChange={(labourMinutes) => saveDraft({ labourMinutes })}
            />
          </>
        ) : (
          <>
            <TextSection title="Notes" text={sheet.technicianNotes} />
            <TextSection
              title="Labour"
              text={formatMinutes(sheet.labourMinutes)}
            />
          </>
        )}
        {canSignOff ? (
          <SignerSection
            state={state}
            onScrollRequest={(y) =>
              scrollViewRef.current?.scrollTo({ y, animated: false })
            }
          />
        ) : (
          <SignatureSection job={job} />
        )}
      </ScrollContent>
    </Screen>
  );
}
