import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPublishHref } from '../navigation/routes';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { HistoryStepper } from './HistoryStepper';
import type { MessageSelection } from './useMessageSelection';
import { useOpenDevice } from './useOpenDevice';

/** Below this width, the words beside the Older and Newer arrows do not fit. */
const MIN_LABELED_STEPPER_WIDTH = 370;
const PUBLISH_ICON_BUTTON_WIDTH = 62;

interface MessageActionsProps {
  brokerId: string;
  topic: string;
  selection: MessageSelection;
  width: number;
  /** Puts the stepper and the publish button in one row. */
  isCompact: boolean;
}

/** The bottom bar: Older, Newer, "Publish to this topic" and, for a Zigbee device's state, its controls. */
export function MessageActions({
  brokerId,
  topic,
  selection,
  width,
  isCompact,
}: MessageActionsProps): ReactNode {
  const { message } = selection;
  const openDevice = useOpenDevice(brokerId, topic);
  const isSingleRow = isCompact && message !== undefined;
  const stepperWidth = isSingleRow ? width - PUBLISH_ICON_BUTTON_WIDTH : width;
  const stepper = message && (
    <HistoryStepper
      message={message}
      selection={selection}
      isNarrow={stepperWidth < MIN_LABELED_STEPPER_WIDTH}
    />
  );
  return (
    <BottomBar header={isSingleRow ? undefined : stepper}>
      {isSingleRow && stepper}
      {openDevice && !isSingleRow && <Button label="Controls" variant="secondary" onPress={openDevice} />}
      <Button
        label="Publish to this topic"
        icon="paper-plane"
        isIconOnly={isSingleRow}
        onPress={() => router.push(getPublishHref({ brokerId, topic, messageId: message?.id }))}
        style={!isSingleRow && styles.wideButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ wideButton: { flex: 1 } });
