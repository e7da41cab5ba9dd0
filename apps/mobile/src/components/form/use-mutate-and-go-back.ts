import { useNavigation } from 'expo-router';

import { navigateBack } from '../ui';

/**
 * Returns a function that runs `mutation`, then leaves the screen if it still has focus.
 * The callbacks of `mutate` are dropped when a deleted record unmounts its button.
 */
export function useMutateAndGoBack<Variables = void>(
  mutation: {
    mutateAsync: (variables: Variables) => Promise<unknown>;
  },
  goBack = navigateBack,
): (variables: Variables) => void {
  const navigation = useNavigation();
  return (variables) =>
    mutation.mutateAsync(variables).then(
      () => {
        if (navigation.isFocused()) goBack();
      },
      // `mutation` holds and reports its own error.
      () => undefined,
    );
}
