import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BranchPath } from '../../types/topics';
import { useBroker } from '../app/useBroker';
import { MissingBroker } from '../brokers/MissingBroker';
import { MessageDetails } from '../messageDetails/MessageDetails';
import { createThemedStyles } from '../theme/ThemeContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { BrokerPane } from './BrokerPane';
import { KeepAwake } from './KeepAwake';
import { useHasDetailsPane } from './useHasDetailsPane';
import { useTreeNavigation } from './useTreeNavigation';

interface BrokerScreenProps {
  brokerId: string;
  path: BranchPath;
  tab: string | undefined;
  /** The topic and message that the details pane shows, where there is room for one. */
  topic: string | undefined;
  messageId: number | undefined;
}

export function BrokerScreen({ brokerId, path, tab, topic, messageId }: BrokerScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const broker = useBroker(brokerId);
  const hasDetailsPane = useHasDetailsPane();
  const { closeMessage } = useTreeNavigation(brokerId);
  // A device opens on a screen of its own, so an empty pane beside that tab would never fill.
  const showsDetailsPane = hasDetailsPane && (tab !== 'devices' || topic !== undefined);
  if (broker === undefined) return <MissingBroker />;

  return (
    <Screen>
      <KeepAwake brokerId={brokerId} />
      <View key={brokerId} style={styles.panes}>
        <BrokerPane
          broker={broker}
          path={path}
          tab={tab}
          selectedTopic={hasDetailsPane ? topic : undefined}
        />
        {showsDetailsPane && (
          // The pane starts below the top inset, and its bar already pads the bottom inset.
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={insets.top - insets.bottom}
            style={styles.detailsPane}
          >
            {topic === undefined ? (
              <EmptyState
                icon="document-text-outline"
                tone="neutral"
                title="No topic open"
                message="Choose a topic to read its messages here."
              />
            ) : (
              <MessageDetails
                key={`${messageId}/${topic}`}
                brokerId={brokerId}
                topic={topic}
                messageId={messageId}
                onBack={closeMessage}
              />
            )}
          </KeyboardAvoidingView>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  detailsPane: { flex: 1, borderLeftColor: colors.border, borderLeftWidth: 1 },
}));
