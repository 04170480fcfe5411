import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialogs } from '../dialogs/useDialogs';
import { goBack } from './goBack';

/**
 * While `hasUnsavedInput`, asks before any navigation removes the screen. Returns the function that
 * goes back without the question, for use after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  question: { title: string; message: string },
): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const options = {
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (isSavedRef.current || (await dialogs.confirm(options))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
    goBack();
  };
}
