import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasChartValues } from '../../services/charts/chartSeries';
import { getOfferedDecoderIds } from '../../services/decoders/decodeMessage';
import { matchesOnlyInHex } from '../../services/payloads/searchPayload';
import { parseSearchQuery } from '../../services/payloads/searchQuery';
import type { Message } from '../../types/topics';
import { ChangesTab } from '../changes/ChangesTab';
import { ChartTab } from '../charts/ChartTab';
import type { MessageTab } from '../navigation/routes';
import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { selectDecoderId, type ViewOptions } from '../payloads/payloadViews';
import type { SearchInput } from '../payloads/usePayloadSearch';
import { SPACING } from '../theme/tokens';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible';
import { HistoryTab } from './HistoryTab';
import { PayloadTab } from './PayloadTab';
import type { MessageSelection } from './useMessageSelection';

const TAB_LABELS: Record<MessageTab, string> = {
  payload: 'Payload',
  changes: 'Changes',
  chart: 'Chart',
  history: 'History',
};

interface MessageTabsProps {
  message: Message;
  selection: MessageSelection;
  initialTab: MessageTab | undefined;
  /** Opens the search bar at the first match. */
  initialSearchInput: SearchInput | undefined;
  /** Shown under the payload. */
  payloadFooter: ReactNode;
}

function createViewOptions(message: Message, searchInput: SearchInput | undefined): ViewOptions {
  const query = searchInput && parseSearchQuery(searchInput.text, searchInput.matchCase);
  const view = query && matchesOnlyInHex(message.payload, query) ? 'hex' : undefined;
  return { view, encoding: 'utf8', isFullyLoaded: false, searchInput };
}

/** The tabs that apply to a message, and the content of the selected one. */
export function MessageTabs({
  message,
  selection,
  initialTab,
  initialSearchInput,
  payloadFooter,
}: MessageTabsProps): ReactNode {
  const { history, previousMessage, selectMessage } = selection;
  const [chosenTab, setChosenTab] = useState(initialTab);
  const [options, setOptions] = useState(() => createViewOptions(message, initialSearchInput));
  const changeOptions = useCallback(
    (changes: Partial<ViewOptions>) => setOptions((currentOptions) => ({ ...currentOptions, ...changes })),
    [],
  );

  const offeredDecoderIds = useMemo(() => getOfferedDecoderIds(message), [message]);
  const decoderId = selectDecoderId(message, options.view, offeredDecoderIds);
  const hasChart = useMemo(() => hasChartValues(history, decoderId), [history, decoderId]);
  const isTabAvailable = { payload: true, changes: history.length > 1, chart: hasChart, history: true };
  const tabs = (Object.keys(TAB_LABELS) as MessageTab[]).filter((candidate) => isTabAvailable[candidate]);
  const tab = tabs.find((candidate) => candidate === chosenTab) ?? 'payload';
  const isLowWindow = useIsLowWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  // With the keyboard open, a low window has room for the search bar or for the tabs.
  const hasTabBar = !(isLowWindow && isKeyboardVisible);

  function openMessage(historyMessage: Message): void {
    selectMessage(historyMessage);
    setChosenTab('payload');
  }

  return (
    <>
      {hasTabBar && (
        <View style={styles.tabBar}>
          <SegmentedControl
            kind="tabs"
            label="Message views"
            options={tabs.map((value) => ({ value, label: TAB_LABELS[value] }))}
            value={tab}
            onChange={setChosenTab}
          />
        </View>
      )}
      {tab === 'payload' && (
        <View style={styles.payload}>
          <PayloadTab
            message={message}
            previousMessage={previousMessage}
            decoderId={decoderId}
            offeredDecoderIds={offeredDecoderIds}
            options={options}
            onChangeOptions={changeOptions}
          />
          {payloadFooter}
        </View>
      )}
      {tab === 'changes' && (
        <ChangesTab message={message} previousMessage={previousMessage} decoderId={decoderId} />
      )}
      {tab === 'chart' && <ChartTab history={history} decoderId={decoderId} />}
      {tab === 'history' && <HistoryTab history={history} selectedMessage={message} onOpen={openMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  payload: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
