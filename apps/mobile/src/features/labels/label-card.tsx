import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Divider, Text } from '@/components/ui';
import { formatCode } from '@/domain/codes';
import { useFirm } from '@/features/session/context';
import { ColorSchemeContext, space } from '@/theme';

import { ERROR_CORRECTION_LEVEL, type Label } from './label';

const QR_CODE_SIZE = 184;

/** A label on screen. It is light in both themes, because scanners expect dark on white. */
export function LabelCard({ lift, building }: Label): ReactNode {
  const firm = useFirm();
  return (
    <ColorSchemeContext value="light">
      <Card>
        <View style={styles.firm}>
          <Text variant="rowTitle">{firm.name}</Text>
          {firm.phone ? <Text variant="rowTitle">{firm.phone}</Text> : null}
        </View>
        <Divider />
        <View
          accessible
          role="img"
          aria-label={`QR code of ${lift.name}`}
          style={styles.qrCode}
        >
          <QRCode
            value={lift.qrToken}
            size={QR_CODE_SIZE}
            quietZone={space.lg}
            ecl={ERROR_CORRECTION_LEVEL}
          />
        </View>
        <View>
          <Text role="heading" variant="heading" align="center">
            {lift.name}
          </Text>
          <Text align="center">{building.name}</Text>
          <Text variant="caption" color="neutral" align="center">
            {building.addressText}
          </Text>
        </View>
        <View>
          <Text variant="label" color="muted" align="center">
            Lift ID
          </Text>
          <Text selectable variant="heading" align="center">
            {formatCode(lift.shortCode)}
          </Text>
        </View>
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  firm: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  qrCode: { alignSelf: 'center' },
});
