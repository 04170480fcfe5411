import { type ReactNode, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';

import { TopicCompleter, type TopicSuggestion } from '../../services/completion/TopicCompleter';
import { formatTopic } from '../../services/topics/formatTopic';
import { getCommandTopics } from '../../services/zigbee2mqtt/commandSuggestions';
import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { useCompletionReader } from './useCompletionReader';

/** A larger tree is indexed once per opening of the list, not again for each new topic. */
const MAX_REINDEXED_TOPIC_COUNT = 2_000;

/** Android shortens the start of a text only on a single line, and the end tells suggestions apart. */
const TOPIC_LINE_COUNT = Platform.OS === 'android' ? 1 : 2;

const KIND_ICONS: Record<TopicSuggestion['kind'], IconName> = {
  branch: 'git-branch-outline',
  topic: 'chatbox-outline',
  command: 'flash-outline',
};

interface TopicSuggestionsProps {
  brokerId: string;
  query: string;
  /** `isFinal` is true when nothing can complete `topic` further. */
  onSelect: (topic: string, isFinal: boolean) => void;
}

export function TopicSuggestions({ brokerId, query, onSelect }: TopicSuggestionsProps): ReactNode {
  const styles = useStyles();
  const currentReader = useCompletionReader(brokerId);
  const [reader, setReader] = useState(currentReader);
  if (reader !== currentReader && reader.topicCount <= MAX_REINDEXED_TOPIC_COUNT) {
    setReader(currentReader);
  }
  const completer = useMemo(() => new TopicCompleter(reader, getCommandTopics(reader)), [reader]);
  const suggestions = useMemo(() => completer.suggestTopics(query), [completer, query]);

  function selectTopic(topic: string): void {
    onSelect(topic, !completer.suggestTopics(topic).some(({ text }) => text.startsWith(topic)));
  }

  return (
    <View role="toolbar" aria-label="Topic suggestions" style={styles.list}>
      {suggestions.map(({ text, kind }) => (
        <Touchable
          key={text}
          aria-label={`Use ${formatTopic(text)}`}
          feedback="highlight"
          onPress={() => selectTopic(text)}
          style={styles.row}
        >
          <Icon name={KIND_ICONS[kind]} size={16} color={kind === 'command' ? 'accent' : 'textSecondary'} />
          <AppText variant="mono" numberOfLines={TOPIC_LINE_COUNT} ellipsizeMode="head" style={styles.topic}>
            {formatTopic(text)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 6,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  topic: { flex: 1 },
}));
