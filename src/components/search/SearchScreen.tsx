import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../services/search/payloadMatches';
import { createSearchStore } from '../../stores/searchStore';
import type { SearchRequest } from '../../types/search';
import { useAppStores } from '../app/useAppStore';
import { useScreenStore } from '../app/useScreenStore';
import { SPACING } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { BackButton, HeaderBar } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';

export function SearchScreen({ initialBrokerId }: { initialBrokerId: string | undefined }): ReactNode {
  const { topicStore } = useAppStores();
  const [searchStore] = useState(() => createSearchStore({ topicStore }));
  const search = useScreenStore(searchStore);
  const [request, setRequest] = useState<SearchRequest>({
    text: '',
    matchCase: false,
    includesTopics: true,
    includesPayloads: true,
    brokerId: initialBrokerId,
  });

  function updateRequest(changes: Partial<SearchRequest>): void {
    const newRequest = { ...request, ...changes };
    setRequest(newRequest);
    search.setRequest(newRequest);
  }

  return (
    <Screen avoidsKeyboard>
      <HeaderBar>
        <BackButton />
        <TextField
          label="Search"
          placeholder="Topic, text or 0x bytes"
          icon="search"
          value={request.text}
          onChangeText={(text) => updateRequest({ text })}
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          autoFocus
          containerStyle={styles.field}
          accessory={
            <>
              {request.text !== '' && (
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  color="textSecondary"
                  size={18}
                  onPress={() => updateRequest({ text: '' })}
                />
              )}
              <Chip
                role="checkbox"
                label="Aa"
                aria-label="Match case"
                isSelected={request.matchCase}
                onPress={() => updateRequest({ matchCase: !request.matchCase })}
              />
            </>
          }
        />
      </HeaderBar>
      <SearchFilters request={request} isScanning={search.isScanning} onChange={updateRequest} />
      <SearchResults search={search} request={request} onChange={updateRequest} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, marginRight: SPACING.md } });
