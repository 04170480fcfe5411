import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../app/useAppStore';
import { Breadcrumb } from './Breadcrumb';
import { SortButton } from './SortButton';
import { TopicList, type TopicListProps } from './TopicList';
import { useHasTopics } from './useTopicReader';

export function TopicsTab(props: TopicListProps): ReactNode {
  const { broker, path, onOpenAncestor } = props;
  const hasTopics = useHasTopics(broker.id);
  const sortOrder = useAppStore('settingsStore', (state) => state.topicSortOrder);

  return (
    <>
      {(hasTopics || path !== null) && (
        <View style={styles.toolbar}>
          <Breadcrumb path={path} onOpenAncestor={onOpenAncestor} />
          <SortButton />
        </View>
      )}
      <TopicList key={JSON.stringify([path, sortOrder])} sortOrder={sortOrder} {...props} />
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', alignItems: 'center' } });
