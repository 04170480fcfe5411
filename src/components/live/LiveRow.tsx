import { lightFormat } from 'date-fns/lightFormat';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatTopic } from '../../services/topics/formatTopic';
import type { Message } from '../../types/topics';
import { PayloadPreview } from '../payloads/PayloadPreview';
import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface LiveRowProps {
  message: Message;
  onOpenMessage: (topic: string, messageId: number) => void;
}

export const LiveRow = memo(function LiveRow({ message, onOpenMessage }: LiveRowProps): ReactNode {
  const styles = useStyles();
  // The row may show another message by the time the finger lifts.
  const [touchedMessage, setTouchedMessage] = useState<Message>();

  function openMessage(): void {
    const { topic, id } = touchedMessage ?? message;
    setTouchedMessage(undefined);
    onOpenMessage(topic, id);
  }

  return (
    <Touchable
      testID="live-row"
      feedback="highlight"
      onPressIn={() => setTouchedMessage(message)}
      onPress={openMessage}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="monoStrong" numberOfLines={1} ellipsizeMode="head" style={styles.topic}>
          {formatTopic(message.topic)}
        </AppText>
        <AppText variant="secondary" isTabular maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {lightFormat(message.receivedAt, 'HH:mm:ss.S')}
        </AppText>
      </View>
      <PayloadPreview message={message} prefix={message.retain ? 'retained' : undefined} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topic: { flex: 1 },
}));
