import { setStringAsync } from 'expo-clipboard';

import { useToast } from '../dialogs/useToast';

/** Returns a function that copies `text` and confirms it with a toast such as "Topic copied". */
export function useCopy(): (text: string, subject: string) => void {
  const showToast = useToast();
  return (text, subject) => {
    setStringAsync(text).then(
      () => showToast({ tone: 'success', message: `${subject} copied` }),
      () => showToast({ tone: 'error', message: 'Could not copy. It may be too large for the clipboard.' }),
    );
  };
}
