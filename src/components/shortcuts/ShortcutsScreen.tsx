import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useDependencies } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { getPublishHref } from '../navigation/routes';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ShortcutCard } from './ShortcutCard';
import { ShortcutGuide } from './ShortcutGuide';
import { NEW_TEMPLATE_ID } from './shortcutRoutes';

const GUIDE_TITLE = 'How to use shortcuts';

export function ShortcutsScreen(): ReactNode {
  const templates = useAppStore('templateStore', (state) => state.templates);
  const { quickActions } = useDependencies();
  const dialogs = useDialogs();

  function showGuide(): void {
    void dialogs.showSheet({ title: GUIDE_TITLE, renderContent: () => <ShortcutGuide /> });
  }

  return (
    <Screen>
      <ScreenHeader title="Shortcuts">
        <IconButton icon="help-circle-outline" label={GUIDE_TITLE} onPress={showGuide} />
      </ScreenHeader>
      {templates.length === 0 ? (
        <EmptyState
          icon="flash-outline"
          title="No shortcuts yet"
          message="A shortcut sends a saved message in one tap: from here, from your home screen, or from another app."
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={templates}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <ShortcutCard template={item} index={index} isQuickAction={index < quickActions.maxCount} />
            )}
            contentContainerStyle={styles.listContent}
          />
        </View>
      )}
      <BottomBar>
        <Button
          label="New shortcut"
          icon="add"
          onPress={() => router.push(getPublishHref({ templateId: NEW_TEMPLATE_ID }))}
          style={styles.button}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  listContent: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  button: { flex: 1 },
});
