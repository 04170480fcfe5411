import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { formatHex } from '../../services/payloads/hex';
import { decodeTextPayload } from '../../services/payloads/textEncoding';
import type { MessageProperties as Properties, UserProperty } from '../../types/mqtt';
import type { Message } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { useCopy } from '../ui/useCopy';
import { formatReceivedTime } from './formatReceivedTime';

/** The sheet is not virtualized, and a packet can hold a million user properties. */
const MAX_SHOWN_USER_PROPERTY_COUNT = 200;

/** Returns the MQTT 5 properties that are set, other than the user properties. */
export function listStandardProperties(properties: Properties = {}): UserProperty[] {
  const { correlationData, messageExpirySec, isUtf8Payload } = properties;
  return Object.entries({
    'Content type': properties.contentType,
    'Payload format': isUtf8Payload === undefined ? undefined : isUtf8Payload ? 'UTF-8 text' : 'Bytes',
    'Response topic': properties.responseTopic,
    'Correlation data': correlationData && (decodeTextPayload(correlationData) ?? formatHex(correlationData)),
    'Expires after': messageExpirySec === undefined ? undefined : formatCount(messageExpirySec, 'second'),
    'Subscription identifiers': properties.subscriptionIdentifiers?.join(', '),
  }).flatMap(([key, value]) => (value === undefined ? [] : { key, value }));
}

function PropertySection({ title, entries }: { title?: string; entries: UserProperty[] }): ReactNode {
  const copy = useCopy();
  if (entries.length === 0) {
    return null;
  }
  const hiddenCount = entries.length - MAX_SHOWN_USER_PROPERTY_COUNT;
  const footer =
    hiddenCount > 0
      ? `${formatCount(hiddenCount, 'more is', 'more are')} in the JSON Lines export.`
      : undefined;
  return (
    <Section title={title} footer={footer}>
      {entries.slice(0, MAX_SHOWN_USER_PROPERTY_COUNT).map(({ key, value }, index) => (
        <Touchable
          key={index}
          feedback="highlight"
          accessibilityHint="Copies the value"
          onPress={() => copy(value, 'Value')}
          style={styles.row}
        >
          <View style={styles.texts}>
            <AppText variant="secondary" numberOfLines={3}>
              {key}
            </AppText>
            <AppText variant="mono" numberOfLines={12}>
              {value}
            </AppText>
          </View>
          <Icon name="copy-outline" size={17} />
        </Touchable>
      ))}
    </Section>
  );
}

/** Everything about a message other than its payload, as the content of a sheet. */
export function MessageProperties({ message }: { message: Message }): ReactNode {
  const facts = [
    { key: 'Topic', value: message.topic },
    { key: 'Received', value: formatReceivedTime(message.receivedAt) },
    { key: 'Delivery', value: `QoS ${message.qos}, ${message.retain ? 'retained' : 'not retained'}` },
    { key: 'Size', value: formatCount(message.size, 'byte') },
  ];
  return (
    <>
      <PropertySection title="User properties" entries={message.properties?.userProperties ?? []} />
      <PropertySection title="MQTT 5 properties" entries={listStandardProperties(message.properties)} />
      <PropertySection title="Message" entries={facts} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
