import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiftFlag, LiftResponse } from '@/api/generated';
import { Badge, BadgeRow } from '@/components/ui';
import { hasLiftFlag } from '@/domain/lift-flags';
import { useCalendar } from '@/features/session/clock';
import { space } from '@/theme';

import { FLAG_APPEARANCES } from './compliance-display';

// A certificate that is still valid concerns only the office, so it has no badge.
const BADGE_FLAGS: LiftFlag[] = [
  'out_of_service',
  'unsafe_defect',
  'certificate_expired',
];

export function LiftFlagBadges({ lift }: { lift: LiftResponse }): ReactNode {
  const { today } = useCalendar();
  const flags = BADGE_FLAGS.filter((flag) => hasLiftFlag(lift, flag, today));
  if (flags.length === 0) return null;
  return (
    <View style={styles.badges}>
      <BadgeRow>
        {flags.map((flag) => (
          <Badge key={flag} {...FLAG_APPEARANCES[flag]} />
        ))}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: space.xs } });
