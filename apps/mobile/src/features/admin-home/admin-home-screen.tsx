import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DashboardResponse } from '@/api/generated';
import { QueryContent } from '@/components/query-content';
import {
  Icon,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { useCalendar } from '@/features/session/clock';
import { useFirm } from '@/features/session/context';
import { minHeights, radii, space, usePalette } from '@/theme';

import { listAttentionLinks } from './attention-links';
import { ComplianceSummary } from './compliance-summary';
import { LinkSection } from './link-section';
import { listManagementLinks } from './management-links';
import { useDashboard } from './queries';
import { listSetupLinks } from './setup-links';

export function AdminHomeScreen(): ReactNode {
  const dashboard = useDashboard();
  const canCreateJob = dashboard.data?.counts.lifts !== 0;
  return (
    <Screen isTab>
      <TabHeader title="Admin" action={canCreateJob && <NewJobButton />} />
      <ScrollContent onRefresh={dashboard.refetch}>
        <QueryContent query={dashboard}>
          {(data) => <Overview dashboard={data} />}
        </QueryContent>
        <LinkSection
          title="Manage"
          links={listManagementLinks(dashboard.data?.counts)}
        />
      </ScrollContent>
    </Screen>
  );
}

function Overview({ dashboard }: { dashboard: DashboardResponse }): ReactNode {
  const calendar = useCalendar();
  const firm = useFirm();
  const { compliance, safety, attention, counts } = dashboard;
  const setupLinks = listSetupLinks(dashboard, firm.phone);

  return (
    <>
      {counts.lifts > 0 && (
        <ComplianceSummary counts={compliance} liftCount={counts.lifts} />
      )}
      <LinkSection
        title="Needs you"
        links={listAttentionLinks(safety, attention, calendar)}
        emptyRow={
          setupLinks.length === 0 && (
            <Row
              leading={<IconTile name="checkmark-circle" colorRole="success" />}
              title="Nothing needs you right now"
            />
          )
        }
      />
      <LinkSection title="Get started" links={setupLinks} />
    </>
  );
}

function NewJobButton(): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label="New job"
      onPress={() => router.navigate('/admin/jobs/new')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: palette.primary }]}>
        <Icon name="add" size={18} color="onPrimary" />
        <Text variant="captionStrong" color="onPrimary">
          New job
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minHeights.target, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radii.round,
  },
});
