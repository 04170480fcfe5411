import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchRequest } from '../../types/search';
import { useAppStore } from '../app/useAppStore';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { useDialogs } from '../dialogs/useDialogs';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { StatusDot } from '../ui/StatusDot';

const ALL_BROKERS_LABEL = 'All brokers';

interface SearchFiltersProps {
  request: SearchRequest;
  isScanning: boolean;
  onChange: (changes: Partial<SearchRequest>) => void;
}

function SearchStatus({ request, isScanning }: Omit<SearchFiltersProps, 'onChange'>): ReactNode {
  const brokerIds = useAppStore('brokerStore', (state) => state.brokers)
    .map(({ id }) => id)
    .filter((id) => id === (request.brokerId ?? id));
  const isConnected = useAppStore('connectionStore', ({ connections }) =>
    brokerIds.some((id) => connections[id]?.status === 'connected'),
  );
  const isPaused = useAppStore('topicStore', ({ pausedMessageCounts }) =>
    brokerIds.some((id) => pausedMessageCounts[id] !== undefined),
  );
  const resume = useAppStore('topicStore', (state) => state.resume);
  const idleLabel = isConnected ? 'Live' : 'Offline';

  if (isPaused) {
    return (
      <Chip
        label="Paused"
        aria-label="Resume updates"
        icon="play"
        onPress={() => brokerIds.forEach((id) => resume(id))}
        style={styles.resumeChip}
      />
    );
  }
  return (
    <View style={styles.status}>
      <StatusDot tone={isConnected ? 'success' : 'neutral'} />
      <AppText variant="secondary">{isScanning ? 'Searching' : idleLabel}</AppText>
    </View>
  );
}

export function SearchFilters({ request, isScanning, onChange }: SearchFiltersProps): ReactNode {
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  const dialogs = useDialogs();
  const { includesTopics, includesPayloads, brokerId } = request;
  const selectedBroker = brokers.find(({ id }) => id === brokerId);
  const brokerLabel = selectedBroker?.name ?? ALL_BROKERS_LABEL;

  function showBrokerMenu(): void {
    const items = [undefined, ...brokers].map((broker) => ({
      label: broker?.name ?? ALL_BROKERS_LABEL,
      accessory: broker && <UnverifiedLock broker={broker} />,
      isSelected: broker?.id === brokerId,
      onPress: () => onChange({ brokerId: broker?.id }),
    }));
    dialogs.showMenu({ title: 'Search in', items });
  }

  // Turning one scope off turns the other on, so that there is always something to search.
  return (
    <View style={styles.filters}>
      <Chip
        role="checkbox"
        label="Topics"
        icon={includesTopics ? 'checkmark' : undefined}
        isSelected={includesTopics}
        onPress={() => onChange({ includesTopics: !includesTopics, includesPayloads: true })}
      />
      <Chip
        role="checkbox"
        label="Payloads"
        icon={includesPayloads ? 'checkmark' : undefined}
        isSelected={includesPayloads}
        onPress={() => onChange({ includesPayloads: !includesPayloads, includesTopics: true })}
      />
      <Chip
        label={brokerLabel}
        aria-label={`Search in ${brokerLabel}`}
        icon="chevron-down"
        onPress={showBrokerMenu}
        style={styles.brokerChip}
      />
      {selectedBroker && <UnverifiedLock broker={selectedBroker} size={14} />}
      <SearchStatus request={request} isScanning={isScanning} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  brokerChip: { maxWidth: 160 },
  resumeChip: { marginLeft: 'auto' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginLeft: 'auto',
    paddingVertical: SPACING.xs,
  },
});
