import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestConfirmation } from '@/store/dialog';

/** Asks before the back button, the back gesture or Android back discards edits. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered on this screen has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
