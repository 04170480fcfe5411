import { router } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import type { SearchQuery } from '../../services/payloads/searchQuery';
import { getPayloadExcerpt, getTopicExcerpt } from '../../services/search/matchExcerpt';
import { formatTopic } from '../../services/topics/formatTopic';
import type { SearchResult } from '../../types/search';
import { useAppStores } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { getMessageHref } from '../navigation/routes';
import { HighlightedSpans } from '../payloads/HighlightedSpans';
import { PayloadPreview } from '../payloads/PayloadPreview';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { useTopicSummary } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useAge } from '../ui/useClock';

/** An excerpt keeps one character before its match per this many points of window width. */
const WIDTH_PER_LEADING_CHARACTER = 17;
const TOPIC_LINE_COUNT = 2;

type SearchResultRowProps = SearchResult & { query: SearchQuery };

export const SearchResultRow = memo(function SearchResultRow(props: SearchResultRowProps): ReactNode {
  const { brokerId, topic, isTopicMatch, matchingMessageCount, latestMatch, query } = props;
  const styles = useStyles();
  const { topicStore } = useAppStores();
  const broker = useBroker(brokerId);
  const latestMessage = useTopicSummary(brokerId, topic)?.latestMessage;
  const { width, fontScale } = useWindowDimensions();
  const leadingCount = Math.floor(width / fontScale / WIDTH_PER_LEADING_CHARACTER);

  const match = useMemo(() => {
    const history = topicStore.getState().readers[brokerId]?.getHistory(topic);
    const message = history?.find(({ id }) => id === latestMatch?.messageId);
    const spans =
      message &&
      latestMatch &&
      getPayloadExcerpt(message.payload, latestMatch.windowIndex, query, leadingCount);
    return spans && { message, spans };
  }, [topicStore, brokerId, topic, latestMatch, query, leadingCount]);

  const topicSpans = isTopicMatch
    ? getTopicExcerpt(topic, query, TOPIC_LINE_COUNT * leadingCount)
    : undefined;
  const age = useAge((match?.message ?? latestMessage)?.receivedAt);
  const reasons = [isTopicMatch && 'Topic name', match && formatCount(matchingMessageCount, 'message'), age];

  function openMatch(): void {
    const options = match && { messageId: match.message.id, query: query.text, matchCase: query.matchCase };
    router.push(getMessageHref(brokerId, topic, options));
  }

  return (
    <Touchable testID="search-result" feedback="highlight" onPress={openMatch} style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="monoStrong" numberOfLines={TOPIC_LINE_COUNT} style={styles.topic}>
          {topicSpans ? <HighlightedSpans spans={topicSpans} /> : formatTopic(topic)}
        </AppText>
        {broker && <UnverifiedLock broker={broker} size={12} />}
        <AppText variant="secondary" numberOfLines={1} style={styles.brokerName}>
          {broker?.name}
        </AppText>
      </View>
      {match && (
        <AppText variant="mono" color="textSecondary" numberOfLines={1}>
          <HighlightedSpans spans={match.spans} />
        </AppText>
      )}
      {latestMessage && latestMessage !== match?.message && (
        <PayloadPreview message={latestMessage} prefix={match && 'Now:'} />
      )}
      <AppText variant="secondary" isTabular>
        {reasons.filter(Boolean).join(' · ')}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 3,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  topic: { flex: 1, marginRight: SPACING.xs },
  brokerName: { maxWidth: '30%' },
}));
