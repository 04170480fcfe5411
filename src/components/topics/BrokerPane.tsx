import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Broker } from '../../types/broker';
import type { BranchPath } from '../../types/topics';
import { DevicesTab } from '../devices/DevicesTab';
import { useHasZigbeeBridge } from '../devices/useHasZigbeeBridge';
import { LiveTab } from '../live/LiveTab';
import { type BrokerTab, getPublishHref, getSearchHref } from '../navigation/routes';
import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { StatsTab } from '../stats/StatsTab';
import { SPACING } from '../theme/tokens';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchButton } from '../ui/SearchButton';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { BrokerBanners } from './BrokerBanners';
import { BrokerHeader } from './BrokerHeader';
import { TopicsTab } from './TopicsTab';
import { useHasTopics } from './useTopicReader';
import { useTreeNavigation } from './useTreeNavigation';

const TABS: SegmentOption<BrokerTab>[] = [
  { value: 'topics', label: 'Topics' },
  { value: 'live', label: 'Live' },
  { value: 'devices', label: 'Devices' },
  { value: 'stats', label: 'Stats' },
];

interface BrokerPaneProps {
  broker: Broker;
  path: BranchPath;
  tab: string | undefined;
  selectedTopic: string | undefined;
}

export function BrokerPane({ broker, path, tab, selectedTopic }: BrokerPaneProps): ReactNode {
  const { openBranch, openAncestor, openMessage } = useTreeNavigation(broker.id);
  const isLowWindow = useIsLowWindow();
  const insets = useSafeAreaInsets();
  const hasTopics = useHasTopics(broker.id);
  const hasZigbeeBridge = useHasZigbeeBridge(broker.id);
  const tabs = TABS.filter(({ value }) => value !== 'devices' || hasZigbeeBridge);
  const activeTab = tabs.find(({ value }) => value === tab)?.value ?? 'topics';

  function openSearch(): void {
    router.push(getSearchHref(broker.id));
  }

  function openPublish(): void {
    router.push(getPublishHref({ brokerId: broker.id, topic: path === null ? undefined : `${path}/` }));
  }

  // In a low window the bottom bar would take a third of the list, so its actions move to the header.
  return (
    <View style={[styles.pane, isLowWindow && { paddingBottom: insets.bottom }]}>
      <BrokerHeader broker={broker} path={path}>
        {isLowWindow && (
          <>
            <IconButton icon="search" label="Search topics and payloads" onPress={openSearch} />
            <IconButton icon="paper-plane-outline" label="Publish" onPress={openPublish} />
          </>
        )}
      </BrokerHeader>
      <View style={styles.tabs}>
        <SegmentedControl
          kind="tabs"
          label="Broker views"
          options={tabs}
          value={activeTab}
          onChange={(selectedTab) => router.setParams({ tab: selectedTab })}
        />
      </View>
      <BrokerBanners broker={broker} showsConnection={hasTopics || path !== null || activeTab !== 'topics'} />
      <View style={styles.pane}>
        {activeTab === 'topics' && (
          <TopicsTab
            broker={broker}
            path={path}
            selectedTopic={selectedTopic}
            onOpenBranch={openBranch}
            onOpenTopic={openMessage}
            onOpenAncestor={openAncestor}
          />
        )}
        {activeTab === 'live' && <LiveTab brokerId={broker.id} path={path} onOpenMessage={openMessage} />}
        {activeTab === 'devices' && <DevicesTab brokerId={broker.id} />}
        {activeTab === 'stats' && <StatsTab brokerId={broker.id} onOpenMessage={openMessage} />}
      </View>
      {!isLowWindow && (
        <BottomBar>
          <SearchButton onPress={openSearch} />
          <Button isIconOnly icon="paper-plane" label="Publish" onPress={openPublish} />
        </BottomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 }, tabs: { paddingHorizontal: SPACING.lg } });
