import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './confirmation.tsx';

/**
 * Asks before the screen is left while `hasUnsavedChanges`, whether by button, gesture or Android's
 * back button. Call the returned function once the changes are saved, before leaving.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      onConfirm: leaveScreen,
    });
  });

  return function markSaved(): void {
    isSaved.current = true;
  };
}
