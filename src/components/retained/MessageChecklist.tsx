import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../services/formatting';
import { isCommandTopic } from '../../services/retained/retainedRules';
import { formatTopic } from '../../services/topics/formatTopic';
import type { MqttMessage } from '../../types/mqtt';
import { PayloadPreview } from '../payloads/PayloadPreview';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { Icon } from '../ui/Icon';
import { ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface MessageChecklistProps {
  messages: MqttMessage[];
  /** What is selected at first, and by "Select all". */
  defaultMessages: MqttMessage[];
  header: ReactNode;
  renderActions: (selectedMessages: MqttMessage[]) => ReactNode;
}

function ChecklistRow({
  message,
  isSelected,
  onToggle,
}: {
  message: MqttMessage;
  isSelected: boolean;
  onToggle: () => void;
}): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.lines}>
        <AppText variant="monoStrong" numberOfLines={2}>
          {formatTopic(message.topic)}
        </AppText>
        <PayloadPreview message={message} />
      </View>
      {isCommandTopic(message.topic) && <Badge label="Command" tone="warning" />}
    </Touchable>
  );
}

export function MessageChecklist({
  messages,
  defaultMessages,
  header,
  renderActions,
}: MessageChecklistProps): ReactNode {
  const [selection, setSelection] = useState(() => new Set(defaultMessages));

  function toggleMessage(message: MqttMessage): void {
    const newSelection = new Set(selection);
    if (!newSelection.delete(message)) newSelection.add(message);
    setSelection(newSelection);
  }

  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={messages}
          extraData={selection}
          keyExtractor={({ topic }) => topic}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              <View style={styles.countLine}>
                <AppText variant="label" color="textSecondary" isTabular>
                  {formatNumber(selection.size)} of {formatNumber(messages.length)} selected
                </AppText>
                <Button
                  variant="plain"
                  label={selection.size > 0 ? 'Select none' : 'Select all'}
                  onPress={() => setSelection(new Set(selection.size > 0 ? [] : defaultMessages))}
                />
              </View>
            </View>
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === messages.length - 1}>
              <ChecklistRow
                message={item}
                isSelected={selection.has(item)}
                onToggle={() => toggleMessage(item)}
              />
            </CardSegment>
          )}
        />
      </View>
      <BottomBar>{renderActions(messages.filter((message) => selection.has(message)))}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.xs, paddingTop: SPACING.xs },
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  lines: { flex: 1 },
});
