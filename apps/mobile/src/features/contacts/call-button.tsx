import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Touchable } from '@/components/ui';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/store/toast';
import { space } from '@/theme';

import { findDialableNumber } from './phone-number';

export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { links } = useServices();
  const dialableNumber = findDialableNumber(phone);
  if (!dialableNumber) return null;

  function dialNumber(): void {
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
