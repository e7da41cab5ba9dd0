import type { InvitationResponse, MailState } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';

export const USER_APPEARANCES = {
  active: { label: 'Active', icon: 'checkmark-circle', colorRole: 'success' },
  deactivated: { label: 'Deactivated', icon: 'ban', colorRole: 'neutral' },
} satisfies Record<string, StatusAppearance>;

interface InvitationAppearance extends StatusAppearance {
  advice: string;
}

const INVITATION_APPEARANCES: Record<
  MailState | 'unmailed' | 'expired',
  InvitationAppearance
> = {
  sending: {
    label: 'Sending',
    icon: 'paper-plane',
    colorRole: 'info',
    advice: 'The e-mail with the code is on its way.',
  },
  sent: {
    label: 'E-mail sent',
    icon: 'mail',
    colorRole: 'success',
    advice: 'It holds the code and says how to join.',
  },
  failed: {
    label: 'E-mail failed',
    icon: 'alert-circle',
    colorRole: 'danger',
    advice:
      'Resend it, or share the code. If the address is wrong, revoke it and invite again.',
  },
  unmailed: {
    label: 'Not e-mailed',
    icon: 'mail-outline',
    colorRole: 'neutral',
    advice: 'The code was given out when your firm was set up.',
  },
  expired: {
    label: 'Expired',
    icon: 'time',
    colorRole: 'warning',
    advice: 'The code no longer works. Resend to create a new one.',
  },
};

export function getInvitationAppearance({
  state,
  mailState,
}: InvitationResponse): InvitationAppearance {
  if (state === 'expired') return INVITATION_APPEARANCES.expired;
  return INVITATION_APPEARANCES[mailState ?? 'unmailed'];
}
