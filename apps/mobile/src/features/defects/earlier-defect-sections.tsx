import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup, Section } from '@/components/ui';
import { includesDefect, type Defect } from '@/domain/defects';
import { isUnstarted, type JobView } from '@/domain/job-view';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';

import { DefectRow } from './defect-row';
import { FixCheckbox } from './fix-checkbox';

interface EarlierDefectProps {
  job: JobView;
  outcome: DisplayedOutcome;
  canMarkFixed: boolean;
  canOpen?: boolean;
  /** A defect that the screen shows elsewhere. */
  excludedDefectId?: string | null;
}

/** The defects that other jobs found on the lift: those fixed by `job`, and the rest. */
export function EarlierDefectSections(props: EarlierDefectProps): ReactNode {
  const { job, outcome } = props;
  return (
    <>
      <DefectSection
        {...props}
        title="Fixed on this visit"
        defects={outcome.fixedDefects}
      />
      <DefectSection
        {...props}
        title={isUnstarted(job) ? 'Open defects' : 'Still open'}
        defects={outcome.openDefects}
      />
    </>
  );
}

export function DefectSection({
  title,
  defects,
  job,
  outcome,
  canMarkFixed,
  canOpen,
  excludedDefectId,
}: EarlierDefectProps & { title: string; defects: Defect[] }): ReactNode {
  const listedDefects = defects.filter(({ id }) => id !== excludedDefectId);
  if (listedDefects.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {listedDefects.map((defect) => {
          const isFixed = includesDefect(outcome.fixedDefects, defect);
          return (
            <View key={defect.id}>
              <DefectRow defect={defect} isFixed={isFixed} canOpen={canOpen} />
              {canMarkFixed && (
                <FixCheckbox
                  jobId={job.id}
                  defect={defect}
                  isFixed={isFixed}
                  isInset
                />
              )}
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}
