import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatTopic } from '../../services/topics/formatTopic';
import type { PublishDraft, RecentPublish } from '../../types/templates';
import { useAppStore } from '../app/useAppStore';
import { useColors } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { useAge } from '../ui/useClock';
import { DraftBadges, DraftPreview } from './DraftPreview';

function RecentPublishRow({ publish, onPress }: { publish: RecentPublish; onPress: () => void }): ReactNode {
  const { draft, publishedAt } = publish;
  const age = useAge(publishedAt);
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="monoStrong" numberOfLines={1} ellipsizeMode="head" style={styles.topic}>
          {formatTopic(draft.topic)}
        </AppText>
        <AppText variant="secondary" isTabular>
          {age}
        </AppText>
      </View>
      <DraftPreview draft={draft} />
      <BadgeRow>
        <DraftBadges draft={draft} />
      </BadgeRow>
    </Touchable>
  );
}

interface RecentPublishListProps {
  brokerId: string;
  onSelect: (draft: PublishDraft) => void;
}

/** The content of the "Recent publishes" sheet. */
export function RecentPublishList({ brokerId, onSelect }: RecentPublishListProps): ReactNode {
  const colors = useColors();
  const publishes = useAppStore('publishStore', (state) => state.recentPublishes[brokerId]);
  const loadRecentPublishes = useAppStore('publishStore', (state) => state.loadRecentPublishes);
  const clearPublishes = useAppStore('publishStore', (state) => state.removeBroker);

  useEffect(() => {
    void loadRecentPublishes(brokerId);
  }, [loadRecentPublishes, brokerId]);

  if (!publishes) {
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.emptyState} />;
  }
  if (publishes.length === 0) {
    return (
      <View style={styles.emptyState}>
        <IconTile icon="time-outline" tone="accent" size={56} />
        <AppText color="textSecondary" style={styles.emptyMessage}>
          The last 20 messages that you send to this broker appear here, ready to use again.
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Section>
        {publishes.map((publish) => (
          <RecentPublishRow key={publish.id} publish={publish} onPress={() => onSelect(publish.draft)} />
        ))}
      </Section>
      <Button label="Clear list" variant="plain" onPress={() => void clearPublishes(brokerId)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topic: { flex: 1 },
  emptyState: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  emptyMessage: { textAlign: 'center' },
});
