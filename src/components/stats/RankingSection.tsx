import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RankedTopic } from '../../services/statistics/TopicRanking';
import { formatTopic } from '../../services/topics/formatTopic';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

interface RankingSectionProps {
  title: string;
  /** In descending order. */
  ranking: RankedTopic[];
  formatValue: (value: number) => string;
  onOpenMessage: (topic: string, messageId?: number) => void;
}

export function RankingSection({
  title,
  ranking,
  formatValue,
  onOpenMessage,
}: RankingSectionProps): ReactNode {
  const styles = useStyles();
  if (ranking.length === 0) return null;

  return (
    <Section title={title}>
      {ranking.map(({ topic, value, messageId }) => (
        <Touchable
          key={topic}
          feedback="highlight"
          onPress={() => onOpenMessage(topic, messageId)}
          style={styles.row}
        >
          <View style={styles.labels}>
            <AppText variant="mono" numberOfLines={1} ellipsizeMode="head" style={styles.topic}>
              {formatTopic(topic)}
            </AppText>
            <AppText variant="secondary" isTabular>
              {formatValue(value)}
            </AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * value) / ranking[0].value}%` }]} />
          </View>
        </Touchable>
      ))}
    </Section>
  );
}

const BAR_HEIGHT = 4;

const useStyles = createThemedStyles((colors) => ({
  row: {
    justifyContent: 'center',
    gap: 6,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  topic: { flex: 1 },
  track: { borderRadius: BAR_HEIGHT, backgroundColor: colors.surfaceInset },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: colors.accent },
}));
