import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { SignRequestResponse } from '@/api/generated';
import {
  ActionRow,
  IconTile,
  Row,
  RowGroup,
  Section,
  type StatusAppearance,
} from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import type { JobView } from '@/domain/job-view';
import { getLinkStatus, type LinkStatus } from '@/domain/signing-link';
import { useCalendar, useNowMs } from '@/features/session/clock';
import { useIsAdmin, useSession } from '@/features/session/context';
import { useServices } from '@/services/context';
import { fetchSigningUrl } from '@/sync/remote-sign-off';

import { ExportButtons } from './export-buttons';
import { SubmittedJobActions } from './submitted-job-actions';

const LINK_APPEARANCES: Record<LinkStatus, StatusAppearance> = {
  sending: { label: 'Sending the e-mail…', icon: 'mail', colorRole: 'info' },
  sent: { label: 'E-mail sent', icon: 'mail', colorRole: 'success' },
  failed: {
    label: 'The e-mail could not be sent',
    icon: 'alert-circle',
    colorRole: 'danger',
  },
  expired: { label: 'The link has expired', icon: 'time', colorRole: 'danger' },
};

/** The link of a job that awaits sign-off. */
export function SigningLinkSection({
  detail,
}: {
  detail: JobDetail;
}): ReactNode {
  const { job, isAssigned } = detail;
  const { signRequest } = job;
  const isAdmin = useIsAdmin();
  const nowMs = useNowMs();
  const status = signRequest && getLinkStatus(signRequest, nowMs);
  const canSend = isAssigned || isAdmin;

  return (
    <Section title="Signing link">
      <RowGroup>
        {signRequest && status ? (
          <LinkStatusRow signRequest={signRequest} status={status} />
        ) : (
          <Row
            leading={<IconTile name="mail" colorRole="warning" />}
            title="Nobody has been asked to sign"
            subtitle="The link is not sent automatically."
          />
        )}
        {signRequest && (
          <Row
            leading={<IconTile name="person" />}
            title={signRequest.recipientName}
            subtitle={signRequest.recipientEmail}
          />
        )}
        {canSend && (
          <ActionRow
            title={signRequest ? 'Send to someone else' : 'Choose who signs'}
            icon="people"
            onPress={() =>
              router.navigate(`/jobs/${job.id}/review?showSigners=true`)
            }
          />
        )}
      </RowGroup>
      {/* The assignee has these actions in the footer. */}
      {isAdmin && !isAssigned && <SubmittedJobActions detail={detail} />}
      {canSend && signRequest && status !== 'expired' && (
        <LinkButtons job={job} signRequest={signRequest} />
      )}
    </Section>
  );
}

function LinkStatusRow({
  signRequest,
  status,
}: {
  signRequest: SignRequestResponse;
  status: LinkStatus;
}): ReactNode {
  const calendar = useCalendar();
  const { label, icon, colorRole } = LINK_APPEARANCES[status];
  const expiry = formatDateTime(signRequest.expiresAt, calendar);
  const subtitles: Record<LinkStatus, string> = {
    sending: `Expires: ${expiry}`,
    sent: `Expires: ${expiry}`,
    failed: `Check the address, then resend or share the link. Expires: ${expiry}`,
    expired: `Expired: ${expiry}`,
  };
  return (
    <Row
      leading={<IconTile name={icon} colorRole={colorRole} />}
      title={label}
      subtitle={subtitles[status]}
    />
  );
}

function LinkButtons({
  job,
  signRequest,
}: {
  job: JobView;
  signRequest: SignRequestResponse;
}): ReactNode {
  const { engine } = useSession();
  const { documents, links } = useServices();
  return (
    <ExportButtons
      fetchData={() => fetchSigningUrl(engine, signRequest)}
      offlineMessage="Sharing or opening the link needs a connection."
      actions={[
        {
          label: 'Share link',
          icon: 'share-outline',
          exportData: (url) =>
            documents.shareText(
              `Please sign job sheet ${job.jobNumber} for ${job.liftName}, ${job.buildingName}: ${url}`,
            ),
          failureMessage: "Couldn't share the link.",
        },
        {
          label: 'Open link',
          icon: 'open-outline',
          exportData: (url) => links.openUrl(url),
          failureMessage: "Couldn't open a browser on this phone.",
        },
      ]}
    />
  );
}
