import { type ReactNode, useEffect, useState } from 'react';

import { formatByteCount } from '../../services/formatting';
import { useAppStores } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure, useToast } from '../dialogs/useToast';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function StorageSection(): ReactNode {
  const { topicStore } = useAppStores();
  const dialogs = useDialogs();
  const showToast = useToast();
  const reportFailure = useReportFailure();
  const [sizeText, setSizeText] = useState('Measuring');
  const [clearCount, setClearCount] = useState(0);

  useEffect(() => {
    topicStore
      .getState()
      .measureStorage()
      .then(formatByteCount, () => 'Unknown')
      .then(setSizeText);
  }, [topicStore, clearCount]);

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Clear stored messages?',
      message:
        'Every topic and message is removed from this device. Brokers, favorites and shortcuts stay, and nothing changes on your brokers.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await topicStore.getState().clearAllMessages();
      setClearCount(clearCount + 1);
      showToast({ tone: 'success', message: 'Stored messages cleared' });
    }
  }

  return (
    <Section
      title="Storage"
      footer="The last message of each topic is kept, so that you can read it offline."
    >
      <Row label="Stored messages" value={sizeText} />
      <Row
        label="Clear stored messages"
        labelColor="error"
        onPress={() => reportFailure(confirmAndClear(), 'Could not clear the messages')}
      />
    </Section>
  );
}
