import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Touchable } from '@/components/ui';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/store/toast';
import { space } from '@/theme';

export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { links } = useServices();

  function dialNumber(): void {
    // "+44 (0)113 496 0123" is dialled without its bracketed zero.
    const dialableNumber = phone.replace('(0)', '').replace(/[^\d+]/g, '');
    links
      .openUrl(`tel:${dialableNumber}`)
      .catch(() =>
        showErrorToast(`This device can't make calls. The number is ${phone}.`),
      );
  }

  return (
    <Touchable
      aria-label={`Call ${name}`}
      onPress={dialNumber}
      style={styles.button}
    >
      <IconTile name="call" colorRole="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: space.xs, margin: -space.xs },
});
