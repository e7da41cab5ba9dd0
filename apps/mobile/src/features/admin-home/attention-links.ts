import type { AttentionMetrics, SafetyMetrics } from '@/api/generated';
import { formatDate, formatDateTime, type FirmCalendar } from '@/domain/dates';
import { formatCount } from '@/domain/text';

import type { AdminLink } from './link-section';

/** Returns the rows of "Needs you", most urgent first. */
export function listAttentionLinks(
  safety: SafetyMetrics,
  metrics: AttentionMetrics,
  calendar: FirmCalendar,
): AdminLink[] {
  const {
    outOfService,
    unsafeDefects,
    certificateExpired,
    certificateExpiring,
  } = safety;
  const { readyToClose, unassigned, missed, awaitingSignOff, openTickets } =
    metrics;

  function describeTime(
    label: string,
    timestamp: string | null,
  ): string | null {
    return timestamp && `${label}: ${formatDateTime(timestamp, calendar)}`;
  }

  const links: (AdminLink & { count: number })[] = [
    {
      count: outOfService.count,
      title: `${formatCount(outOfService.count, 'lift')} out of service`,
      subtitle: describeTime('Out since', outOfService.earliestAt),
      icon: 'power',
      colorRole: 'danger',
      href: '/lifts?filter=out_of_service',
    },
    {
      count: unsafeDefects.count,
      title: formatCount(unsafeDefects.count, 'unsafe defect'),
      subtitle: describeTime('Oldest found', unsafeDefects.earliestAt),
      icon: 'warning',
      colorRole: 'danger',
      href: '/admin/defects?severity=unsafe',
    },
    {
      count: certificateExpired.count,
      title: formatCount(certificateExpired.count, 'expired certificate'),
      subtitle:
        certificateExpired.earliestAt &&
        `Oldest expired: ${formatDate(certificateExpired.earliestAt)}`,
      icon: 'ribbon',
      colorRole: 'danger',
      href: '/lifts?filter=certificate_expired',
    },
    {
      count: certificateExpiring.count,
      title: `${formatCount(certificateExpiring.count, 'certificate')} expiring soon`,
      subtitle:
        certificateExpiring.earliestAt &&
        `First expires: ${formatDate(certificateExpiring.earliestAt)}`,
      icon: 'ribbon',
      colorRole: 'warning',
      href: '/lifts?filter=certificate_expiring',
    },
    {
      count: readyToClose.count,
      title: `${formatCount(readyToClose.count, 'signed job')} to close`,
      subtitle: describeTime('Oldest signed', readyToClose.earliestAt),
      icon: 'checkmark-done',
      colorRole: 'success',
      href: '/admin/jobs?attention=ready_to_close',
    },
    {
      count: unassigned.count,
      title: `${formatCount(unassigned.count, 'job')} with no technician`,
      subtitle: describeTime('First due', unassigned.earliestAt),
      icon: 'person-add',
      colorRole: 'warning',
      href: '/admin/jobs?attention=unassigned',
    },
    {
      count: missed.count,
      title: formatCount(missed.count, 'missed job'),
      subtitle: describeTime('Oldest was due', missed.earliestAt),
      icon: 'alert-circle',
      colorRole: 'danger',
      href: '/admin/jobs?attention=missed',
    },
    {
      count: awaitingSignOff.count,
      title: `${formatCount(awaitingSignOff.count, 'sheet')} awaiting sign-off`,
      subtitle: describeTime('Oldest submitted', awaitingSignOff.earliestAt),
      icon: 'hourglass',
      colorRole: 'warning',
      href: '/admin/jobs?attention=awaiting_sign_off',
    },
    {
      count: openTickets.count,
      title: `${formatCount(openTickets.count, 'ticket')} to answer`,
      subtitle: describeTime('Newest', openTickets.latestAt),
      icon: 'chatbubbles',
      colorRole: 'info',
      href: '/admin/tickets',
    },
  ];
  return links.filter(({ count }) => count > 0);
}
