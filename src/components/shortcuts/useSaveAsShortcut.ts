import { createShortcutLink } from '../../services/shortcuts/shortcutLinks';
import type { PublishDraft } from '../../types/templates';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { useCopy } from '../ui/useCopy';
import { describeSaveError } from './describeSaveError';

export const MISSING_NAME_MESSAGE = 'Enter a name';

/** Returns a function that asks for a name and stores `draft`. It resolves with true once that is done. */
export function useSaveAsShortcut(): (draft: PublishDraft, defaultName?: string) => Promise<boolean> {
  const saveTemplate = useAppStore('templateStore', (state) => state.saveTemplate);
  const dialogs = useDialogs();
  const showToast = useToast();
  const copyText = useCopy();

  function confirmSave(templateId: string): undefined {
    showToast({
      tone: 'success',
      message: 'Shortcut saved',
      action: { label: 'Copy link', onPress: () => copyText(createShortcutLink(templateId), 'Link') },
    });
  }

  return async (draft, defaultName) => {
    // Saving inside the prompt keeps it open, with the typed name, when the save fails.
    const savedName = await dialogs.prompt({
      title: 'Save as shortcut',
      message: 'Send this message again from the Shortcuts screen, the home screen or a link.',
      label: 'Shortcut name',
      initialValue: defaultName,
      confirmLabel: 'Save',
      findError: (name) =>
        name.trim() === ''
          ? MISSING_NAME_MESSAGE
          : saveTemplate({ name: name.trim(), draft }).then(({ id }) => confirmSave(id), describeSaveError),
    });
    return savedName !== undefined;
  };
}
