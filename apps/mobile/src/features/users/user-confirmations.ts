import type { Role, UserSummary } from '@/api/generated';
import { formatCount } from '@/domain/text';
import type { Confirmation } from '@/store/dialog';

export function buildRoleConfirmation(
  { displayName }: UserSummary,
  newRole: Role,
  isCurrentUser: boolean,
): Confirmation {
  const confirmLabel = 'Change role';
  if (newRole === 'admin')
    return {
      title: `Make ${displayName} an administrator?`,
      message:
        "They will see every job, and can change or delete the firm's lifts, plans and jobs, and manage its users.",
      confirmLabel,
    };
  if (isCurrentUser)
    return {
      title: 'Make yourself a technician?',
      message:
        'You lose the Admin tab at once. Only another administrator can give it back.',
      confirmLabel,
      isDestructive: true,
    };
  return {
    title: `Make ${displayName} a technician?`,
    message: 'They lose the Admin tab, and see only their own jobs.',
    confirmLabel,
  };
}

export function buildDeactivationConfirmation(
  { displayName, unclosedJobCount }: UserSummary,
  isCurrentUser: boolean,
): Confirmation {
  const sentences = [
    isCurrentUser
      ? 'You are signed out at once. Only another administrator can reactivate you.'
      : 'They are signed out at once. Unsent work stays on their phone until you reactivate them.',
  ];
  if (unclosedJobCount > 0)
    sentences.push(
      `${isCurrentUser ? 'Your' : 'Their'} ${formatCount(unclosedJobCount, 'job stays', 'jobs stay')} assigned until reassigned.`,
    );
  return {
    title: `Deactivate ${isCurrentUser ? 'your own account' : displayName}?`,
    message: sentences.join(' '),
    confirmLabel: 'Deactivate',
    isDestructive: true,
  };
}
