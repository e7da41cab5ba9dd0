import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Text } from '@/components/ui';
import type { JobSummary } from '@/domain/job-view';
import { findDecline } from '@/domain/signing-link';
import { joinDetails } from '@/domain/text';

/** A card for each of `jobs` whose sheet was declined, with the reason. */
export function DeclinedJobs({ jobs }: { jobs: JobSummary[] }): ReactNode {
  return jobs.map((job) => {
    const decline = findDecline(job);
    if (!decline) return null;
    return (
      <RowGroup key={job.id}>
        <Row
          leading={<IconTile name="close-circle" colorRole="danger" />}
          title={`Declined by ${decline.recipientName}`}
          titleColor="danger"
          subtitle={joinDetails(job.liftName, job.buildingName)}
          isTruncated
          onPress={() => router.navigate(`/jobs/${job.id}`)}
        >
          <Text numberOfLines={3}>{decline.declineReason}</Text>
        </Row>
      </RowGroup>
    );
  });
}
