import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TopicSortOrder } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure } from '../dialogs/useToast';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SORT_ORDERS: TopicSortOrder[] = ['name', 'latest', 'busiest'];

const SORT_TEXTS: Record<TopicSortOrder, { label: string; detail: string }> = {
  name: { label: 'A–Z', detail: 'By name. Rows stay where they are.' },
  latest: { label: 'Latest', detail: 'The most recent message first.' },
  busiest: { label: 'Busiest', detail: 'The most messages first.' },
};

export function SortButton(): ReactNode {
  const sortOrder = useAppStore('settingsStore', (state) => state.topicSortOrder);
  const updateSettings = useAppStore('settingsStore', (state) => state.updateSettings);
  const { showMenu } = useDialogs();
  const reportFailure = useReportFailure();
  const { label } = SORT_TEXTS[sortOrder];

  function showSortMenu(): void {
    showMenu({
      title: 'Sort topics',
      items: SORT_ORDERS.map((topicSortOrder) => ({
        ...SORT_TEXTS[topicSortOrder],
        isSelected: topicSortOrder === sortOrder,
        onPress: () => reportFailure(updateSettings({ topicSortOrder }), 'Could not save the sort order.'),
      })),
    });
  }

  return (
    <Touchable aria-label={`Sort topics: ${label}`} onPress={showSortMenu} style={styles.button}>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
      <Icon name="swap-vertical" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
