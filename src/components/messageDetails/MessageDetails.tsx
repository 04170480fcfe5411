import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../services/formatting';
import type { Message } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { MissingBroker } from '../brokers/MissingBroker';
import { PausedBanner } from '../brokers/PausedBanner';
import type { MessageTab } from '../navigation/routes';
import { SPACING } from '../theme/tokens';
import { useIsPaused } from '../topics/useTopicReader';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { MessageActions } from './MessageActions';
import { MessageHeader } from './MessageHeader';
import { listStandardProperties } from './MessageProperties';
import { MessageSummary } from './MessageSummary';
import { MessageTabs } from './MessageTabs';
import { NoMessage } from './NoMessage';
import { useMessageMenu } from './useMessageMenu';
import { useMessageSelection } from './useMessageSelection';

/** Heights at the default text size. A lower pane drops the cards around the payload, then the bottom bar. */
const MIN_REGULAR_HEIGHT = 600;
const MIN_BOTTOM_BAR_HEIGHT = 300;

export interface MessageDetailsProps {
  brokerId: string;
  topic: string;
  /** Opens this message in place of the latest. */
  messageId?: number;
  tab?: MessageTab;
  /** Opens the in-payload search at its first match. */
  query?: string;
  matchCase?: boolean;
  onBack?: () => void;
}

function PropertiesRow({ message, onPress }: { message: Message; onPress: () => void }): ReactNode {
  const propertyCount =
    listStandardProperties(message.properties).length + (message.properties?.userProperties?.length ?? 0);
  return (
    propertyCount > 0 && (
      <Card>
        <Row label="MQTT 5 properties" value={formatNumber(propertyCount)} onPress={onPress} />
      </Card>
    )
  );
}

/** A pane with one topic's messages. The props are initial values: give it a `key` to open another message. */
export function MessageDetails({
  brokerId,
  topic,
  messageId,
  tab,
  query,
  matchCase = false,
  onBack,
}: MessageDetailsProps): ReactNode {
  const broker = useBroker(brokerId);
  const hasBroker = broker !== undefined;
  const selection = useMessageSelection(brokerId, topic, messageId);
  const { message } = selection;
  const isPaused = useIsPaused(brokerId);
  const { showMenu, showProperties } = useMessageMenu(brokerId, topic);

  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const isCompact = size.height < MIN_REGULAR_HEIGHT * Math.sqrt(windowSize.fontScale);

  const recordRecent = useAppStore('bookmarkStore', (state) => state.recordRecent);
  useEffect(() => {
    if (hasBroker) {
      // A failed write costs one entry of the recents, which is not worth interrupting the reader.
      recordRecent({ brokerId, path: topic }).catch(() => undefined);
    }
  }, [recordRecent, hasBroker, brokerId, topic]);

  if (!hasBroker) {
    return <MissingBroker />;
  }

  return (
    <View style={styles.pane} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <MessageHeader
        broker={broker}
        topic={topic}
        message={message}
        showsDelivery={isCompact}
        onBack={onBack}
        onShowMenu={() => showMenu(message)}
      />
      {isPaused && (
        <View style={styles.block}>
          <PausedBanner broker={broker} />
        </View>
      )}
      {message && selection.isRequestedMessageMissing && (
        <View style={styles.block}>
          <Banner tone="warning">That message is no longer stored. This is the latest.</Banner>
        </View>
      )}
      {message && !isCompact && (
        <View style={styles.block}>
          <MessageSummary message={message} />
        </View>
      )}
      {message ? (
        <MessageTabs
          message={message}
          selection={selection}
          initialTab={tab}
          initialSearchInput={query ? { text: query, matchCase } : undefined}
          payloadFooter={
            !isCompact && <PropertiesRow message={message} onPress={() => showProperties(message)} />
          }
        />
      ) : (
        <NoMessage brokerId={brokerId} topic={topic} />
      )}
      {size.height >= MIN_BOTTOM_BAR_HEIGHT && (
        <MessageActions
          brokerId={brokerId}
          topic={topic}
          selection={selection}
          width={size.width}
          isCompact={isCompact}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  block: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
