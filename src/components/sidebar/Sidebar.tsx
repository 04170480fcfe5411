import { FlashList } from '@shopify/flash-list';
import { useGlobalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getReferenceKey, includesReference } from '../../services/topics/topicReferences';
import type { TopicReference } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';
import { decodeTextParam } from '../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { BookmarkRow } from './BookmarkRow';
import { SidebarHeader } from './SidebarHeader';

type BookmarkKind = 'favorite' | 'recent';

type SidebarItem =
  | { type: 'heading'; kind: BookmarkKind; isEmpty: boolean }
  | { type: 'bookmark'; kind: BookmarkKind; reference: TopicReference };

const SECTION_TEXTS: Record<BookmarkKind, { title: string; hint: string }> = {
  favorite: { title: 'Favorites', hint: 'Tap the star on a topic or a branch to keep it here.' },
  recent: { title: 'Recent', hint: 'The topics that you open appear here.' },
};

function createSection(kind: BookmarkKind, references: TopicReference[]): SidebarItem[] {
  return [
    { type: 'heading', kind, isEmpty: references.length === 0 },
    ...references.map((reference): SidebarItem => ({ type: 'bookmark', kind, reference })),
  ];
}

function SectionHeading({ kind, isEmpty }: { kind: BookmarkKind; isEmpty: boolean }): ReactNode {
  const clearRecents = useAppStore('bookmarkStore', (state) => state.clearRecents);
  const reportFailure = useReportFailure();

  return (
    <View style={styles.section}>
      <View style={styles.headingLine}>
        <AppText role="heading" variant="label" color="textSecondary">
          {SECTION_TEXTS[kind].title}
        </AppText>
        {kind === 'recent' && !isEmpty && (
          <Touchable
            aria-label="Clear recent topics"
            onPress={() => reportFailure(clearRecents(), 'Could not clear the recent topics.')}
            style={styles.clearButton}
          >
            <AppText variant="label" color="accent">
              Clear
            </AppText>
          </Touchable>
        )}
      </View>
      {isEmpty && <AppText variant="secondary">{SECTION_TEXTS[kind].hint}</AppText>}
    </View>
  );
}

/** Returns the topic that the current screen shows, or else its branch. */
function useOpenReference(): TopicReference | undefined {
  const { brokerId, topic, path } = useGlobalSearchParams<{
    brokerId?: string;
    topic?: string;
    path?: string;
  }>();
  const openPath = decodeTextParam(topic ?? path);
  return brokerId === undefined || openPath === undefined ? undefined : { brokerId, path: openPath };
}

/** Favorites and recent topics of all brokers. `onNavigate` runs before a link opens. */
export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const favorites = useAppStore('bookmarkStore', (state) => state.favorites);
  const recents = useAppStore('bookmarkStore', (state) => state.recents);
  const openReference = useOpenReference();
  const selectedKey = openReference && getReferenceKey(openReference);
  const selectedKind = openReference && includesReference(favorites, openReference) ? 'favorite' : 'recent';

  function renderItem({ item }: { item: SidebarItem }): ReactElement {
    if (item.type === 'heading') return <SectionHeading kind={item.kind} isEmpty={item.isEmpty} />;
    const isSelected = item.kind === selectedKind && getReferenceKey(item.reference) === selectedKey;
    return (
      <BookmarkRow {...item.reference} kind={item.kind} isSelected={isSelected} onNavigate={onNavigate} />
    );
  }

  return (
    <SafeAreaView edges={['top', 'left']} role="navigation" aria-label="Sidebar" style={styles.sidebar}>
      <FlashList
        data={[...createSection('favorite', favorites), ...createSection('recent', recents)]}
        keyExtractor={(item) =>
          item.type === 'heading' ? item.kind : `${item.kind}/${getReferenceKey(item.reference)}`
        }
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<SidebarHeader onNavigate={onNavigate} />}
        contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: insets.bottom + SPACING.lg }}
        renderItem={renderItem}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flex: 1 },
  section: { paddingHorizontal: 10, paddingTop: SPACING.xs },
  headingLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  clearButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
