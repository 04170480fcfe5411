import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broker } from '../../types/broker';
import type { BranchPath } from '../../types/topics';
import { getPublishHref, getSearchHref } from '../navigation/routes';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { SearchButton } from '../ui/SearchButton';
import { BrokerBanners } from './BrokerBanners';
import { BrokerHeader } from './BrokerHeader';
import { TopicsTab } from './TopicsTab';
import { useHasTopics } from './useTopicReader';
import { useTreeNavigation } from './useTreeNavigation';

interface BrokerPaneProps {
  broker: Broker;
  path: BranchPath;
  tab: string | undefined;
  selectedTopic: string | undefined;
}

export function BrokerPane({ broker, path, selectedTopic }: BrokerPaneProps): ReactNode {
  const { openBranch, openAncestor, openMessage } = useTreeNavigation(broker.id);
  const hasTopics = useHasTopics(broker.id);

  return (
    <View style={styles.pane}>
      <BrokerHeader broker={broker} path={path} />
      <BrokerBanners broker={broker} showsConnection={hasTopics || path !== null} />
      <View style={styles.pane}>
        <TopicsTab
          broker={broker}
          path={path}
          selectedTopic={selectedTopic}
          onOpenBranch={openBranch}
          onOpenTopic={openMessage}
          onOpenAncestor={openAncestor}
        />
      </View>
      <BottomBar>
        <SearchButton onPress={() => router.push(getSearchHref(broker.id))} />
        <Button
          isIconOnly
          icon="paper-plane"
          label="Publish"
          onPress={() =>
            router.push(
              getPublishHref({ brokerId: broker.id, topic: path === null ? undefined : `${path}/` }),
            )
          }
        />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
