import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DefectDetailResponse, DefectResponse } from '@/api/generated';
import {
  QueryContent,
  QueryScreen,
  type QueryState,
} from '@/components/query-content';
import {
  Badge,
  BadgeRow,
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TextSection,
  TitleBlock,
} from '@/components/ui';
import { LiftFlagBadges } from '@/features/lifts/lift-flag-badges';
import { useLiftDetail, useLiftState } from '@/features/lifts/queries';
import { useIsAdmin } from '@/features/session/context';
import { useRefresh } from '@/features/session/use-refresh';

import { DefectActions } from './defect-actions';
import {
  getDefectTitles,
  isLongNote,
  RESOLVED_APPEARANCE,
  SEVERITY_APPEARANCES,
} from './defect-display';
import { DefectHistory } from './defect-history';
import { DefectPhotos } from './defect-photos';
import { useDefectDetail, usePulledDefect } from './queries';

/** Shows an open defect from the phone. Only its history needs a connection. */
export function DefectScreen({ defectId }: { defectId: string }): ReactNode {
  const query = useDefectDetail(defectId);
  const pulledDefect = usePulledDefect(defectId);
  const { data, error, refetch } = query;
  return (
    <QueryScreen
      title="Defect"
      query={{ data: pulledDefect ?? data, error, refetch }}
    >
      {(defect) => <DefectContent defect={defect} query={query} />}
    </QueryScreen>
  );
}

interface DefectContentProps {
  defect: DefectResponse;
  query: QueryState<DefectDetailResponse>;
}

function DefectContent({ defect, query }: DefectContentProps): ReactNode {
  const isAdmin = useIsAdmin();
  const refreshData = useRefresh();
  const hasLongNote = isLongNote(defect.note);
  const titles = getDefectTitles(
    hasLongNote ? { ...defect, note: '' } : defect,
  );
  const isResolved = Boolean(query.data?.resolvedAt);
  return (
    <Screen
      footer={
        isAdmin &&
        !isResolved &&
        query.data && <DefectActions defect={query.data} />
      }
    >
      <Header title="Defect" />
      <ScrollContent onRefresh={refreshData}>
        <TitleBlock {...titles}>
          <BadgeRow>
            {isResolved && <Badge {...RESOLVED_APPEARANCE} />}
            <Badge {...SEVERITY_APPEARANCES[defect.severity]} />
          </BadgeRow>
        </TitleBlock>
        <DefectPhotos jobId={defect.lastJobId} photoIds={defect.photoIds} />
        {hasLongNote && <TextSection title="Note" text={defect.note} />}
        <LiftSection liftId={defect.liftId} />
        {!query.data && <Section title="History" />}
        <QueryContent query={query}>
          {(detail) => <DefectHistory defect={detail} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function LiftSection({ liftId }: { liftId: string }): ReactNode {
  const lift = useLiftState(liftId)?.lift;
  const building = useLiftDetail(liftId)?.building;
  if (!lift) return null;
  return (
    <Section title="Lift">
      <RowGroup>
        <Row
          leading={<IconTile name="business" />}
          title={lift.name}
          subtitle={building?.name}
          isTruncated
          onPress={() => router.navigate(`/lifts/${liftId}`)}
        >
          <LiftFlagBadges lift={lift} />
        </Row>
      </RowGroup>
    </Section>
  );
}
