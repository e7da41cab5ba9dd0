import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TorchButton } from '@/components/camera/torch-button';
import { Button, TabHeader, Text } from '@/components/ui';
import { isQrToken } from '@/domain/codes';
import type { CameraAccess } from '@/hooks/use-camera-access';
import { useServices } from '@/services/context';
import { contentColumn, fixedColors, palettes, radii, space } from '@/theme';

import { LookupFailureBanner } from './lookup-failure-banner';
import { useLiftLookup } from './queries';
import { ViewfinderFrame } from './viewfinder-frame';

// How long the scanner ignores codes after one that it could not open.
const RESCAN_DELAY_MS = 2000;

/** Mounted only while the Scan tab has focus, so each visit starts afresh. */
export function Scanner({ access }: { access: CameraAccess }): ReactNode {
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const lookup = useLiftLookup();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // A ref, because the camera reports a code many times before the next render.
  const isPausedRef = useRef(false);

  function handleScan(code: string): void {
    if (isPausedRef.current) return;
    isPausedRef.current = true;
    lookup.mutate(isQrToken(code) ? code : null, {
      onSettled(result) {
        if (result?.outcome === 'found')
          router.navigate(`/lifts/${result.liftId}`);
        else setTimeout(() => (isPausedRef.current = false), RESCAN_DELAY_MS);
      },
    });
  }

  return (
    <View style={styles.screen}>
      {access.status === 'granted' && (
        <camera.ScannerView
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={access.reportFailure}
        />
      )}
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <TabHeader
          title="Scan"
          action={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        />
      </View>
      <ViewfinderFrame />
      <View style={styles.bottom}>
        <View style={[contentColumn, styles.bottomContent]}>
          {lookup.data && lookup.data.outcome !== 'found' ? (
            <View style={styles.bannerBackground}>
              <LookupFailureBanner result={lookup.data} />
            </View>
          ) : (
            <View>
              <Text variant="rowTitle" align="center">
                {lookup.isPending
                  ? 'Checking the code…'
                  : "Point at the lift's QR label"}
              </Text>
              <Text color="neutral" align="center">
                Works without a signal
              </Text>
            </View>
          )}
          <Button
            label="Type the lift ID"
            icon="keypad"
            onPress={() => router.navigate('/lift-id')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.canvas },
  top: { flexGrow: 1, backgroundColor: fixedColors.scrim },
  bottom: { flexGrow: 1, flexBasis: 180, backgroundColor: fixedColors.scrim },
  bottomContent: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: space.xl,
    paddingBottom: space.lg,
  },
  bannerBackground: {
    borderRadius: radii.card,
    backgroundColor: palettes.dark.canvas,
  },
});
