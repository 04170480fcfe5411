import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../types/topics';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { formatReceivedTime } from './formatReceivedTime';
import type { MessageSelection } from './useMessageSelection';

interface HistoryStepperProps {
  message: Message;
  selection: MessageSelection;
  /** Leaves out the words "Older" and "Newer". */
  isNarrow: boolean;
}

function describePosition({ history, messageIndex }: MessageSelection): string {
  if (messageIndex === -1) {
    return 'No longer in history';
  }
  return `${messageIndex === history.length - 1 ? 'Latest' : messageIndex + 1} of ${history.length}`;
}

function StepLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="bodyStrong" color="accent" isTabular maxFontSizeMultiplier={1.15}>
      {children}
    </AppText>
  );
}

/** Older, Newer with the number of newer messages, and between them the position, which returns to the latest. */
export function HistoryStepper({ message, selection, isNarrow }: HistoryStepperProps): ReactNode {
  const { history, messageIndex, previousMessage, selectMessage } = selection;
  const newerCount = history.length - 1 - messageIndex;
  const newerLabel = newerCount > 0 ? `Newer (${newerCount})` : 'Newer';

  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label="Older"
        disabled={!previousMessage}
        onPress={() => previousMessage && selectMessage(previousMessage)}
        style={styles.step}
      >
        <Icon name="chevron-back" color="accent" />
        {!isNarrow && <StepLabel>Older</StepLabel>}
      </Touchable>
      <Touchable
        accessibilityHint="Shows the latest message"
        onPress={() => selectMessage(history[history.length - 1])}
        style={styles.position}
      >
        <AppText variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {describePosition(selection)}
        </AppText>
        <AppText variant="secondary" isTabular numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {formatReceivedTime(message.receivedAt)}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={newerLabel}
        disabled={newerCount === 0}
        onPress={() => selectMessage(history[messageIndex + 1])}
        style={[styles.step, styles.newerStep]}
      >
        {!isNarrow && <StepLabel>{newerLabel}</StepLabel>}
        {isNarrow && newerCount > 0 && <StepLabel>{String(newerCount)}</StepLabel>}
        <Icon name="chevron-forward" color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  newerStep: { justifyContent: 'flex-end' },
  position: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
