import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Message } from '../../types/topics';
import { useTopicReader } from '../topics/useTopicReader';

export interface MessageSelection {
  /** Oldest first. */
  readonly history: readonly Message[];
  /** `undefined` when the topic has no message. */
  readonly message: Message | undefined;
  readonly previousMessage: Message | undefined;
  /** The index of `message` in `history`, or -1 once it has been dropped. */
  readonly messageIndex: number;
  /** True while the message that the screen was opened for is no longer stored and the latest stands in. */
  readonly isRequestedMessageMissing: boolean;
  /** Selecting the latest message follows the topic again. */
  readonly selectMessage: (message: Message) => void;
}

/** Returns the topic's messages. The array changes only with them, not with the broker's other topics. */
function useTopicHistory(brokerId: string, topic: string): readonly Message[] {
  const reader = useTopicReader(brokerId);
  const currentHistory = useMemo(() => reader.getHistory(topic), [reader, topic]);
  const [history, setHistory] = useState(currentHistory);
  if (!shallow(history, currentHistory)) {
    setHistory(currentHistory);
  }
  return history;
}

/** Follows the topic's latest message, or stays on the one that the user or `requestedMessageId` chose. */
export function useMessageSelection(
  brokerId: string,
  topic: string,
  requestedMessageId: number | undefined,
): MessageSelection {
  const history = useTopicHistory(brokerId, topic);
  const [pinnedMessage, setPinnedMessage] = useState(() =>
    history.find(({ id }) => id === requestedMessageId),
  );
  const [isRequestedMessageMissing, setIsRequestedMessageMissing] = useState(
    requestedMessageId !== undefined && !pinnedMessage,
  );
  const latestMessage: Message | undefined = history[history.length - 1];
  if (pinnedMessage && !latestMessage) {
    setPinnedMessage(undefined);
  }
  const message = pinnedMessage ?? latestMessage;
  const messageIndex = history.indexOf(message);

  return {
    history,
    message,
    previousMessage: history[messageIndex - 1],
    messageIndex,
    isRequestedMessageMissing,
    selectMessage: (selectedMessage) => {
      setPinnedMessage(selectedMessage === latestMessage ? undefined : selectedMessage);
      setIsRequestedMessageMissing(false);
    },
  };
}
