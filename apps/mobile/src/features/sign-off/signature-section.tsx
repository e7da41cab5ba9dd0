import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Picture, Row, RowGroup, Section } from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import type { JobView } from '@/domain/job-view';
import { joinDetails } from '@/domain/text';
import { useImageSource } from '@/features/photos/use-image-source';
import { useCalendar } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import { getSignaturePath } from '@/sync/file-paths';
import { fixedColors, radii, space } from '@/theme';

const METHOD_LABELS = { on_device: 'Signed on site', link: 'Signed by link' };

export function SignatureSection({
  job: { id, signature },
}: {
  job: JobView;
}): ReactNode {
  const calendar = useCalendar();
  if (!signature) return null;
  return (
    <Section title="Signature">
      <RowGroup>
        <Row
          leading={<IconTile name="checkmark-circle" colorRole="success" />}
          title={signature.signerName}
          subtitle={joinDetails(
            METHOD_LABELS[signature.method],
            formatDateTime(signature.signedAt, calendar),
          )}
        />
        <SignatureImage jobId={id} signatureId={signature.id} />
      </RowGroup>
    </Section>
  );
}

function SignatureImage({
  jobId,
  signatureId,
}: {
  jobId: string;
  signatureId: string;
}): ReactNode {
  const { userId } = useSession();
  const source = useImageSource(
    [getSignaturePath(userId, jobId, signatureId)],
    `/signatures/${signatureId}/image`,
  );
  return (
    <Picture
      source={source}
      label="Signature"
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    height: 130,
    margin: space.lg,
    borderRadius: radii.control,
    backgroundColor: fixedColors.paper,
  },
});
