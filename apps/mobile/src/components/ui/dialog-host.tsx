import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { dismissDialog, useDialogStore } from '@/store/dialog';
import { fixedColors, radii, space } from '@/theme';

import { Button, ButtonRow } from './button';
import { Card } from './card';
import { Text } from './text';

/** Shows the dialog that `requestConfirmation` opens. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  // An open keyboard would cover the dialog's buttons.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismissDialog}
    >
      <View style={styles.backdrop} onAccessibilityEscape={dismissDialog}>
        <Card
          role="alertdialog"
          aria-label={dialog.title}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.text}
          >
            <Text role="heading" variant="heading">
              {dialog.title}
            </Text>
            <Text color="neutral">{dialog.message}</Text>
          </ScrollView>
          <ButtonRow>
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              onPress={dismissDialog}
            />
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => dialog.closeDialog(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: fixedColors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: space.xl,
    gap: space.xl,
    borderRadius: radii.dialog,
  },
  text: { gap: space.sm },
});
