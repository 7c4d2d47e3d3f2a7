import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from '../../ui/useConfirmDiscard';

/** Asks before the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
