import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_RESULT_COUNT, type SearchState } from '../../stores/searchStore';
import type { SearchRequest } from '../../types/search';
import { SPACING } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  search: SearchState;
  request: SearchRequest;
  onChange: (changes: Partial<SearchRequest>) => void;
}

export function SearchResults({ search, request, onChange }: SearchResultsProps): ReactNode {
  const { query, results, isCapped, isScanning } = search;
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  if (!query) {
    return (
      <EmptyState
        icon="search"
        title="Search every stored message"
        message="Find text in topic names and payloads. Start with 0x to find bytes, as in 0xff10."
      />
    );
  }
  if (results.length === 0 && isScanning) {
    return <EmptyState isLoading title="Searching" />;
  }
  if (results.length === 0) {
    const isNarrowed =
      request.matchCase || request.brokerId || !request.includesTopics || !request.includesPayloads;
    const widestRequest = {
      matchCase: false,
      brokerId: undefined,
      includesTopics: true,
      includesPayloads: true,
    };
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matches yet"
        message="A new message that matches will appear here."
      >
        {isNarrowed && (
          <Button label="Search everything" variant="secondary" onPress={() => onChange(widestRequest)} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      {isCapped && (
        <View style={styles.note}>
          <Banner tone="neutral">
            Showing the first {MAX_RESULT_COUNT} topics. Refine your query to see the rest.
          </Banner>
        </View>
      )}
      <Divider />
      <FlashList
        data={results}
        keyExtractor={({ brokerId, topic }) => `${brokerId}/${topic}`}
        renderItem={({ item }) => <SearchResultRow {...item} query={query} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
