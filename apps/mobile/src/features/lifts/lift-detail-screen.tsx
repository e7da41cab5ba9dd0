import type { ReactNode } from 'react';

import { PagedList } from '@/components/list/paged-list';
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
import { formatDate } from '@/domain/dates';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import { DefectRow } from '@/features/defects/defect-row';
import { LiftHeaderActions } from '@/features/lift-admin/lift-header-actions';
import { ManageLiftSection } from '@/features/lift-admin/manage-lift-section';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';

import { AssignedJobsSection } from './assigned-jobs-section';
import { ComplianceBanner } from './compliance-banner';
import { HistoryRow } from './history-row';
import { LiftFlagBanners } from './lift-flag-banners';
import { MissingLiftScreen } from './missing-lift-screen';
import { PlansSection } from './plans-section';
import { useLiftDetail, useLiftHistory, useLiftState } from './queries';

function CertificateFigure({ expiryDate }: { expiryDate: string }): ReactNode {
  const isExpired = expiryDate < useCalendar().today;
  return (
    <Figure
      label={isExpired ? 'Certificate expired' : 'Certificate expires'}
      value={formatDate(expiryDate)}
      color={isExpired ? 'danger' : 'text'}
    />
  );
}

export function LiftDetailScreen({ liftId }: { liftId: string }): ReactNode {
  const detail = useLiftDetail(liftId);
  const state = useLiftState(liftId);
  const history = useLiftHistory(liftId);
  const isAdmin = useIsAdmin();
  if (!detail || !state) return <MissingLiftScreen />;
  const { building, plans } = detail;
  const { lift, openDefects } = state;
  const visitCount = history.data?.pages[0]?.totalCount;

  return (
    <Screen>
      <Header
        title="Lift"
        action={isAdmin ? <LiftHeaderActions liftId={lift.id} /> : undefined}
      />
      <PagedList
        isHeaderAttached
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
            <LiftFlagBanners lift={lift} />
            <ComplianceBanner lift={lift} />
            <FigureRow>
              <Figure label="Type" value={LIFT_TYPE_LABELS[lift.type]} />
              <Figure label="Manufacturer" value={lift.manufacturer || '–'} />
              <Figure label="Floors" value={lift.floorsServed ?? '–'} />
              {lift.registrationNumber ? (
                <Figure label="Registration" value={lift.registrationNumber} />
              ) : null}
              {lift.certificateExpiresAt ? (
                <CertificateFigure expiryDate={lift.certificateExpiresAt} />
              ) : null}
            </FigureRow>
            <AssignedJobsSection liftId={lift.id} />
            {openDefects.length > 0 && (
              <Section title="Open defects">
                <RowGroup>
                  {openDefects.map((defect) => (
                    <DefectRow key={defect.id} defect={defect} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <PlansSection liftId={lift.id} plans={plans} />
            {isAdmin && <ManageLiftSection lift={lift} />}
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
