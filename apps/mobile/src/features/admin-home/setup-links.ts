import type { DashboardResponse } from '@/api/generated';

import type { AdminLink } from './link-section';

/** Returns the rows of "Get started": the steps that a new firm has yet to take. */
export function listSetupLinks(
  { counts, attention }: DashboardResponse,
  firmPhone: string,
): AdminLink[] {
  const hasJobs = counts.unclosedJobs > 0;
  const hasLifts = counts.lifts > 0;
  const isOnlyUser = counts.activeUsers + counts.pendingInvitations === 1;

  const steps: (AdminLink & { isPending: boolean })[] = [
    {
      isPending: !hasJobs && firmPhone === '',
      title: 'Add your office phone',
      subtitle: 'It is printed on every label',
      icon: 'call',
      href: '/admin/firm',
    },
    {
      // An admin who works alone assigns the jobs to themselves, which ends this step.
      isPending: isOnlyUser && (!hasJobs || attention.unassigned.count > 0),
      title: 'Invite a technician',
      subtitle: 'They get a code by e-mail',
      icon: 'person-add',
      href: '/admin/invitations/new',
    },
    {
      isPending: !hasLifts,
      title: 'Import your lifts',
      subtitle: 'Or add them by hand',
      icon: 'document-attach',
      href: '/admin/lifts/import',
    },
    {
      isPending: !hasJobs,
      title: 'Review the checklists',
      subtitle: 'Edit them before you plan visits',
      icon: 'list',
      href: '/admin/templates',
    },
    {
      isPending: !hasJobs && hasLifts,
      title: 'Plan the visits',
      subtitle: 'A plan schedules each job by itself',
      icon: 'calendar',
      href: '/admin/plans/bulk',
    },
  ];
  return steps
    .filter(({ isPending }) => isPending)
    .map((step) => ({ ...step, colorRole: 'accent' }));
}
