import { type ReactNode, useState } from 'react';

import type { Broker } from '../../types/broker';
import type { PublishDraft, PublishTemplate } from '../../types/templates';
import { useAppStore } from '../app/useAppStore';
import { useToast } from '../dialogs/useToast';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { describeSaveError } from '../shortcuts/describeSaveError';
import { MISSING_NAME_MESSAGE } from '../shortcuts/useSaveAsShortcut';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { TextFieldRow } from '../ui/TextFieldRow';
import { DraftEditor } from './DraftEditor';
import { usePublishForm } from './usePublishForm';

interface TemplateEditorProps {
  /** `undefined` for a new shortcut. */
  template: PublishTemplate | undefined;
  initialDraft: PublishDraft;
  brokers: Broker[];
}

export function TemplateEditor({ template, initialDraft, brokers }: TemplateEditorProps): ReactNode {
  const form = usePublishForm(initialDraft, brokers);
  const saveTemplate = useAppStore('templateStore', (state) => state.saveTemplate);
  const showToast = useToast();
  const initialName = template?.name ?? '';
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const isNameMissing = name.trim() === '';
  const leaveAfterSave = useDiscardGuard(form.isModified || name !== initialName, {
    title: 'Discard your changes?',
    message: 'This shortcut has changes that are not saved.',
  });

  function saveShortcut(): void {
    setWasSubmitted(true);
    if (isNameMissing) {
      showToast({ tone: 'error', message: 'The shortcut needs a name' });
      return;
    }
    setIsSaving(true);
    saveTemplate({ templateId: template?.id, name: name.trim(), draft: form.draft }).then(
      () => {
        showToast({ tone: 'success', message: 'Shortcut saved' });
        leaveAfterSave();
      },
      (error: unknown) => {
        setIsSaving(false);
        showToast({ tone: 'error', message: describeSaveError(error) });
      },
    );
  }

  return (
    <>
      <ScreenHeader title={template ? 'Edit shortcut' : 'New shortcut'} leading="close" />
      <DraftEditor
        form={form}
        action={{ label: 'Save', icon: 'checkmark', isBusy: isSaving, onPress: saveShortcut }}
      >
        <Section>
          <TextFieldRow
            label="Name"
            placeholder="Lamp on"
            autoCapitalize="sentences"
            value={name}
            onChangeText={setName}
            error={wasSubmitted && isNameMissing ? MISSING_NAME_MESSAGE : undefined}
          />
        </Section>
      </DraftEditor>
    </>
  );
}
