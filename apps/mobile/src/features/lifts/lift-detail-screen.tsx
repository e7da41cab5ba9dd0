import type { ReactNode } from 'react';

import { PagedList } from '@/components/list/paged-list';
import { MissingRecordScreen } from '@/components/query-content';
import {
  Figure,
  FigureRow,
  Header,
  PlaceholderRow,
  RowGroup,
  Screen,
  Section,
  TitleBlock,
} from '@/components/ui';
import { formatCode } from '@/domain/codes';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';

import { AssignedJobsSection } from './assigned-jobs-section';
import { ComplianceBanner } from './compliance-banner';
import { HistoryRow } from './history-row';
import { PlansSection } from './plans-section';
import { useLiftDetail, useLiftHistory } from './queries';

export function LiftDetailScreen({ liftId }: { liftId: string }): ReactNode {
  const detail = useLiftDetail(liftId);
  const history = useLiftHistory(liftId);
  if (!detail)
    return (
      <MissingRecordScreen
        title="Lift"
        message="Lift not in your firm's registry."
      />
    );
  const { lift, building, plans } = detail;
  const visitCount = history.data?.pages[0]?.totalCount;

  return (
    <Screen>
      <Header title="Lift" />
      <PagedList
        header={
          <>
            <TitleBlock
              label={`ID ${formatCode(lift.shortCode)}`}
              title={lift.name}
              subtitle={
                building
                  ? `${building.name}, ${building.addressText}`
                  : undefined
              }
            />
            <ComplianceBanner lift={lift} />
            <FigureRow>
              <Figure label="Type" value={LIFT_TYPE_LABELS[lift.type]} />
              <Figure label="Manufacturer" value={lift.manufacturer || '–'} />
              <Figure label="Floors" value={lift.floorsServed ?? '–'} />
            </FigureRow>
            <AssignedJobsSection liftId={lift.id} />
            <PlansSection liftId={lift.id} plans={plans} />
            <Section
              title="History"
              detail={visitCount ? formatCount(visitCount, 'visit') : undefined}
            />
          </>
        }
        query={history}
        getItemKey={(entry) => entry.id}
        renderItem={(entry) => <HistoryRow entry={entry} />}
        emptyState={
          <RowGroup>
            <PlaceholderRow text="No closed jobs yet." />
          </RowGroup>
        }
      />
    </Screen>
  );
}
