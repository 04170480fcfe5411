import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '../../services/formatting';
import { formatSegment } from '../../services/topics/formatTopic';
import { getLastSegment } from '../../services/topics/topicPaths';
import type { TopicSummary } from '../../types/topics';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useAge } from '../ui/useClock';
import { ChangeTint } from './ChangeTint';
import { TopicPreview } from './TopicPreview';
import { useTopicActions } from './useTopicActions';
import { useTopicSummary } from './useTopicReader';
import { useTreePaneWidth } from './useTreePaneWidth';

/** Below this width, in points at the default text size, the counts get a line of their own. */
const MIN_INLINE_COUNTS_WIDTH = 340;

interface TopicRowProps {
  brokerId: string;
  path: string;
  /** True for the row that stands for the message on the open branch itself. */
  isOwnMessage: boolean;
  isSelected: boolean;
  onOpenBranch: (path: string) => void;
  onOpenTopic: (topic: string) => void;
}

/** Abbreviates from six digits on, to leave room for the name. */
function formatMessageCount(count: number): string {
  if (count >= 1e6) return `${formatNumber(count / 1e6)}M msgs`;
  return count >= 1e5 ? `${Math.floor(count / 1e3)}K msgs` : formatCount(count, 'msg');
}

function formatCounts(summary: TopicSummary, isBranch: boolean): string {
  return isBranch
    ? `${formatCount(summary.childCount, 'topic')} · ${formatMessageCount(summary.branchMessageCount)}`
    : formatMessageCount(summary.messageCount);
}

export const TopicRow = memo(function TopicRow({
  brokerId,
  path,
  isOwnMessage,
  isSelected,
  onOpenBranch,
  onOpenTopic,
}: TopicRowProps): ReactNode {
  const styles = useStyles();
  const paneWidth = useTreePaneWidth();
  const summary = useTopicSummary(brokerId, path);
  const { isFavorite, actionProps } = useTopicActions({ brokerId, path });

  const isBranch = !isOwnMessage && summary !== undefined && summary.childCount > 0;
  const newestMessage = isBranch ? summary.latestBranchMessage : summary?.latestMessage;
  const age = useAge(newestMessage?.receivedAt);
  const segment = getLastSegment(path);

  return (
    <Touchable
      testID="topic-row"
      feedback="highlight"
      aria-current={isSelected}
      accessibilityHint={isBranch ? 'Opens the topics below it' : 'Opens its messages'}
      onPress={() => (isBranch ? onOpenBranch(path) : onOpenTopic(path))}
      {...actionProps}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ChangeTint key={path} messageId={newestMessage?.id} />
      {isSelected && <View style={styles.selectionMark} />}
      <View style={styles.lines}>
        <View style={paneWidth >= MIN_INLINE_COUNTS_WIDTH && styles.inlineHeading}>
          <View style={styles.title}>
            <AppText
              variant="bodyStrong"
              color={segment === '' ? 'textSecondary' : 'text'}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.name}
            >
              {formatSegment(segment)}
            </AppText>
            {isFavorite && (
              <View role="img" aria-label="Favorite">
                <Icon name="star" size={14} color="favorite" />
              </View>
            )}
            {isOwnMessage && <Badge label="This topic" tone="accent" />}
            {!isOwnMessage && !isBranch && newestMessage?.retain && <Badge label="Retained" />}
          </View>
          <AppText variant="secondary" isTabular numberOfLines={1} style={styles.counts}>
            {summary && `${formatCounts(summary, isBranch)} · ${age}`}
          </AppText>
        </View>
        <TopicPreview summary={summary} />
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  selectedRow: { backgroundColor: colors.accentBackground },
  selectionMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  lines: { flex: 1, gap: 2 },
  inlineHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // The height of a badge, so that the row keeps its height when one appears.
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6, minHeight: 22 },
  name: { flexShrink: 1 },
  counts: { flexShrink: 0 },
}));
