import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { createDraft, createDraftFromMessage, isEditable } from '../../services/publishing/createDraft';
import { pickInitialMode } from '../../services/publishing/pickInitialMode';
import type { AppStores } from '../../stores/createAppStores';
import type { PublishDraft, PublishTemplate } from '../../types/templates';
import { useAppStore, useAppStores } from '../app/useAppStore';
import { getBrokerEditorHref } from '../navigation/routes';
import { NEW_TEMPLATE_ID } from '../shortcuts/shortcutRoutes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MessageComposer } from './MessageComposer';
import { TemplateEditor } from './TemplateEditor';

interface PublishScreenProps {
  brokerId?: string;
  topic?: string;
  /** A message of `topic` to prefill from. */
  messageId?: number;
  payload?: string;
  /** The shortcut to edit in place of sending a message, or `NEW_TEMPLATE_ID`. */
  templateId?: string;
}

interface InitialContent {
  draft: PublishDraft;
  template?: PublishTemplate;
  isPayloadOmitted?: boolean;
}

function readInitialContent(stores: AppStores, props: PublishScreenProps): InitialContent {
  const { topic = '', messageId, payload } = props;
  const { brokers } = stores.brokerStore.getState();
  const { connections } = stores.connectionStore.getState();
  const template = stores.templateStore.getState().templates.find(({ id }) => id === props.templateId);
  const { id: brokerId } =
    brokers.find(({ id }) => id === (template ?? props).brokerId) ??
    brokers.find(({ id }) => connections[id]?.status === 'connected') ??
    brokers[0];
  if (template) {
    return { draft: { ...template, brokerId }, template };
  }

  const reader = stores.topicStore.getState().getLiveReader(brokerId);
  // On a busy topic the message may have left the history since it was opened.
  const message =
    messageId === undefined
      ? undefined
      : (reader.getHistory(topic).find(({ id }) => id === messageId) ?? reader.getLatestMessage(topic));
  if (message) {
    return { draft: createDraftFromMessage(brokerId, message), isPayloadOmitted: !isEditable(message) };
  }
  const draft = createDraft(brokerId, topic, payload);
  return { draft: { ...draft, mode: pickInitialMode(draft, reader) } };
}

function PublishContent(props: PublishScreenProps): ReactNode {
  const stores = useAppStores();
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  const [{ draft, template, isPayloadOmitted = false }] = useState(() => readInitialContent(stores, props));

  return template || props.templateId === NEW_TEMPLATE_ID ? (
    <TemplateEditor template={template} initialDraft={draft} brokers={brokers} />
  ) : (
    <MessageComposer initialDraft={draft} isPayloadOmitted={isPayloadOmitted} brokers={brokers} />
  );
}

export function PublishScreen(props: PublishScreenProps): ReactNode {
  const hasBroker = useAppStore('brokerStore', (state) => state.brokers.length > 0);

  return (
    <Screen avoidsKeyboard>
      {hasBroker ? (
        <PublishContent {...props} />
      ) : (
        <>
          <ScreenHeader title="Publish" leading="close" />
          <EmptyState
            icon="paper-plane-outline"
            title="No broker to publish to"
            message="Add a broker, then send it a message."
          >
            <Button label="Add broker" icon="add" onPress={() => router.push(getBrokerEditorHref())} />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
