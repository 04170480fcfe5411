import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Broker } from '../../types/broker';
import type { BranchPath, TopicSortOrder } from '../../types/topics';
import { createThemedStyles } from '../theme/ThemeContext';
import { TopicRow } from './TopicRow';
import { TopicsEmptyState } from './TopicsEmptyState';
import { useRowPaths } from './useRowPaths';

/** Within this offset the list counts as being at its top. */
const MAX_TOP_OFFSET = 8;

/** A phone's screenful, so that a level opens in one layout pass and not in one per two rows. */
const FIRST_BATCH_ROW_COUNT = 10;
/** Three rows beyond each edge. Every mounted row renders again with its messages. */
const DRAW_DISTANCE = 200;

export interface TopicListProps {
  broker: Broker;
  path: BranchPath;
  /** The topic that the details pane shows. */
  selectedTopic: string | undefined;
  onOpenBranch: (path: string) => void;
  onOpenTopic: (topic: string) => void;
  onOpenAncestor: (path: BranchPath) => void;
}

export function TopicList({
  broker,
  path,
  selectedTopic,
  onOpenBranch,
  onOpenTopic,
  onOpenAncestor,
  sortOrder,
}: TopicListProps & { sortOrder: TopicSortOrder }): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const rowPaths = useRowPaths(broker.id, path, { sortOrder, isOrderHeld: isScrolled || isTouched });

  if (rowPaths.length === 0) {
    return <TopicsEmptyState broker={broker} path={path} onOpenRoot={() => onOpenAncestor(null)} />;
  }
  return (
    <View
      style={styles.list}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <FlashList
        data={rowPaths}
        drawDistance={DRAW_DISTANCE}
        overrideProps={{ initialDrawBatchSize: FIRST_BATCH_ROW_COUNT }}
        keyExtractor={(rowPath) => `/${rowPath}`}
        // At the top, new rows must appear in view. Further down, they must not move the visible ones.
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > MAX_TOP_OFFSET)}
        onLoad={() => setIsScrolled(false)}
        renderItem={({ item: rowPath }) => (
          <TopicRow
            brokerId={broker.id}
            path={rowPath}
            isOwnMessage={rowPath === path}
            isSelected={rowPath === selectedTopic}
            onOpenBranch={onOpenBranch}
            onOpenTopic={onOpenTopic}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, borderTopColor: colors.border, borderTopWidth: 1 },
}));
