import { type ReactNode, useRef, useState } from 'react';

import { formatByteCount } from '../../services/formatting';
import { MAX_EDITABLE_BYTE_COUNT } from '../../services/publishing/createDraft';
import type { Broker } from '../../types/broker';
import type { PublishDraft } from '../../types/templates';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useSaveAsShortcut } from '../shortcuts/useSaveAsShortcut';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { describeProblem } from './describeDraft';
import { createOutcomeToast } from './describeOutcome';
import { DraftEditor } from './DraftEditor';
import { RecentPublishList } from './RecentPublishList';
import { usePublishForm } from './usePublishForm';

const UNSENT_MESSAGE = 'What you typed has not been sent or saved.';

interface MessageComposerProps {
  initialDraft: PublishDraft;
  /** The source message was too large to copy into the draft. */
  isPayloadOmitted: boolean;
  brokers: Broker[];
}

export function MessageComposer({
  initialDraft,
  isPayloadOmitted,
  brokers,
}: MessageComposerProps): ReactNode {
  const form = usePublishForm(initialDraft, brokers);
  const { draft, broker } = form;
  const sendDraft = useAppStore('publishStore', (state) => state.sendDraft);
  const saveAsShortcut = useSaveAsShortcut();
  const dialogs = useDialogs();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  // A reused publish gets a new editor, with a new cursor.
  const [editorKey, setEditorKey] = useState(0);
  // State alone would let a second tap through before the next render.
  const isSendingRef = useRef(false);
  const hasUnsentInput = form.isModified && (draft.topic !== '' || draft.payload !== '');
  useDiscardGuard(hasUnsentInput, {
    title: 'Discard this message?',
    message: isSending ? 'It is being sent, and may still arrive after you leave.' : UNSENT_MESSAGE,
  });

  async function sendMessage(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setIsSending(true);
    const outcome = await sendDraft(draft);
    isSendingRef.current = false;
    setIsSending(false);
    if (outcome.status === 'delivered') {
      form.markPreserved(draft);
    }
    showToast(createOutcomeToast(outcome, broker));
  }

  async function saveShortcut(): Promise<void> {
    const problem = Object.values(form.problems).find(Boolean);
    if (problem) {
      showToast({ tone: 'error', message: `Can’t save yet. ${describeProblem(problem)}.` });
    } else if (await saveAsShortcut(draft)) {
      form.markPreserved(draft);
    }
  }

  async function reuseRecentPublish(): Promise<void> {
    const recentDraft = await dialogs.showSheet<PublishDraft>({
      title: 'Recent publishes',
      renderContent: (close) => <RecentPublishList brokerId={broker.id} onSelect={close} />,
    });
    const question = { title: 'Replace this message?', message: UNSENT_MESSAGE, confirmLabel: 'Replace' };
    if (recentDraft && (!hasUnsentInput || (await dialogs.confirm(question)))) {
      form.loadDraft(recentDraft);
      setEditorKey((key) => key + 1);
    }
  }

  return (
    <>
      <ScreenHeader title="Publish" leading="close">
        <IconButton icon="time-outline" label="Recent publishes" onPress={reuseRecentPublish} />
        <IconButton icon="bookmark-outline" label="Save as shortcut" onPress={saveShortcut} />
      </ScreenHeader>
      <DraftEditor
        key={editorKey}
        form={form}
        action={{ label: 'Send', icon: 'paper-plane', isBusy: isSending, onPress: sendMessage }}
      >
        {isPayloadOmitted && draft.payload === '' && (
          <Banner tone="warning">
            {`The payload was left out. The editor opens up to ${formatByteCount(MAX_EDITABLE_BYTE_COUNT)}.`}
          </Banner>
        )}
      </DraftEditor>
    </>
  );
}
