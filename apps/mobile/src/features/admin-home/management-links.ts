import type { RecordCounts } from '@/api/generated';
import { formatCount, joinDetails } from '@/domain/text';

import type { AdminLink } from './link-section';

/** Returns the rows of "Manage". A row with nothing to count describes itself. */
export function listManagementLinks(
  counts: RecordCounts | undefined,
): AdminLink[] {
  return [
    {
      title: 'Jobs',
      subtitle: 'Create, assign, reschedule and close',
      icon: 'clipboard',
      href: '/admin/jobs',
    },
    {
      title: 'Defects',
      subtitle: counts?.openDefects
        ? `${counts.openDefects} open`
        : 'Repair or resolve',
      icon: 'build',
      href: '/admin/defects',
    },
    {
      title: 'Lifts',
      subtitle: 'Add, import and print labels',
      icon: 'swap-vertical',
      href: '/admin/lifts',
    },
    {
      title: 'Buildings and contacts',
      subtitle: counts?.buildings
        ? formatCount(counts.buildings, 'building')
        : 'Addresses and access notes',
      icon: 'business',
      href: '/admin/buildings',
    },
    {
      title: 'Maintenance plans',
      subtitle: counts?.activePlans
        ? `${counts.activePlans} active`
        : 'Visits that repeat',
      icon: 'repeat',
      href: '/admin/plans',
    },
    {
      title: 'Checklist templates',
      subtitle: counts?.templates
        ? formatCount(counts.templates, 'template')
        : 'What a visit checks',
      icon: 'list',
      href: '/admin/templates',
    },
    {
      title: 'Users and invitations',
      subtitle: counts
        ? joinDetails(
            `${counts.activeUsers} active`,
            counts.pendingInvitations > 0 &&
              `${counts.pendingInvitations} invited`,
          )
        : 'Who can sign in',
      icon: 'people',
      href: '/admin/users',
    },
    {
      title: 'Tickets inbox',
      subtitle: 'Questions from your team',
      icon: 'chatbubbles',
      href: '/admin/tickets',
    },
    {
      title: 'Export records',
      subtitle: 'Lifts, jobs and defects, for Excel',
      icon: 'share',
      href: '/admin/export',
    },
    {
      title: 'Firm settings',
      subtitle: 'Name, phone and time zone',
      icon: 'settings',
      href: '/admin/firm',
    },
  ];
}
