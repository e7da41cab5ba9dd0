import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DefectListItem } from '@/api/generated';
import { IconTile, Row, Text } from '@/components/ui';
import {
  countDaysBetween,
  getLocalDate,
  type FirmCalendar,
} from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/text';
import { FLAG_APPEARANCES } from '@/features/lifts/compliance-display';
import { useCalendar } from '@/features/session/clock';

import {
  formatDayPhrase,
  getDefectTitles,
  RESOLVED_APPEARANCE,
  SEVERITY_APPEARANCES,
} from './defect-display';
import { StatusLine } from './defect-row';

/** Returns "Open 12 days · Repair job 1042" or "Resolved on 9 Dec · Tom Okafor". */
function describeProgress(
  { resolvedAt, resolvedByName, firstFoundAt, repairJob }: DefectListItem,
  calendar: FirmCalendar,
): string {
  if (resolvedAt)
    return joinDetails(
      `Resolved ${formatDayPhrase(resolvedAt, calendar)}`,
      resolvedByName,
    );
  const dayCount = countDaysBetween(
    getLocalDate(firstFoundAt, calendar.timeZone),
    calendar.today,
  );
  return joinDetails(
    dayCount > 0 ? `Open ${formatCount(dayCount, 'day')}` : 'Found today',
    repairJob ? `Repair job ${repairJob.jobNumber}` : 'No repair job',
  );
}

export function DefectListRow({
  defect,
}: {
  defect: DefectListItem;
}): ReactNode {
  const calendar = useCalendar();
  const { icon, colorRole } = defect.resolvedAt
    ? RESOLVED_APPEARANCE
    : SEVERITY_APPEARANCES[defect.severity];
  return (
    <Row
      leading={<IconTile name={icon} colorRole={colorRole} />}
      title={getDefectTitles(defect).title}
      subtitle={joinDetails(defect.liftName, defect.buildingName)}
      isTruncated
      onPress={() => router.navigate(`/defects/${defect.id}`)}
    >
      <Text variant="caption" color="neutral">
        {describeProgress(defect, calendar)}
      </Text>
      {!defect.resolvedAt && defect.liftOutOfServiceAt !== null && (
        <StatusLine appearance={FLAG_APPEARANCES.out_of_service} />
      )}
    </Row>
  );
}
