import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatNumber } from '../../services/formatting';
import { MAX_PAYLOAD_MATCH_COUNT } from '../../services/payloads/searchPayload';
import { useColors } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, SPACING, TEXT_STYLES } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { ROW_PADDING } from '../ui/Row';
import { useLiveAnnouncement } from '../ui/useLiveAnnouncement';
import type { PayloadSearch, SearchInput } from './usePayloadSearch';

interface PayloadSearchBarProps {
  input: SearchInput;
  search: PayloadSearch;
  /** True while the rows up to the active match are still being laid out. */
  isLocating: boolean;
  isHexView: boolean;
  onChange: (input: SearchInput) => void;
}

function describeMatches({ matches = [], activeIndex }: PayloadSearch): string {
  const limitMark = matches.length === MAX_PAYLOAD_MATCH_COUNT ? '+' : '';
  return matches.length === 0
    ? 'No matches'
    : `${formatNumber(activeIndex + 1)} of ${formatNumber(matches.length)}${limitMark}`;
}

export function PayloadSearchBar({
  input,
  search,
  isLocating,
  isHexView,
  onChange,
}: PayloadSearchBarProps): ReactNode {
  const colors = useColors();
  const hasMatches = Boolean(search.matches?.length);
  useLiveAnnouncement(search.matches && describeMatches(search));
  return (
    <View style={styles.bar}>
      <AppTextInput
        label="Find in payload"
        placeholder={isHexView ? 'Text or 0xFF10' : 'Find'}
        isMono
        autoFocus={input.text === ''}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        value={input.text}
        onChangeText={(text) => onChange({ ...input, text })}
        style={styles.input}
      />
      <Chip
        role="checkbox"
        label="Aa"
        aria-label="Match case"
        isSelected={input.matchCase}
        onPress={() => onChange({ ...input, matchCase: !input.matchCase })}
      />
      {isLocating && <ActivityIndicator aria-label="Going to the match" color={colors.accent} />}
      {search.matches && !isLocating && (
        <AppText
          aria-live="polite"
          variant="secondary"
          isTabular
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={[styles.count, !hasMatches && styles.lastItem]}
        >
          {describeMatches(search)}
        </AppText>
      )}
      {hasMatches && (
        <>
          <IconButton
            icon="chevron-up"
            label="Previous match"
            color="text"
            size={20}
            onPress={() => search.stepMatch(-1)}
          />
          <IconButton
            icon="chevron-down"
            label="Next match"
            color="text"
            size={20}
            onPress={() => search.stepMatch(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: ROW_PADDING, paddingRight: 2 },
  input: { flex: 1, fontSize: TEXT_STYLES.mono.fontSize },
  count: { maxWidth: '35%', paddingLeft: SPACING.xs, textAlign: 'center' },
  lastItem: { paddingRight: SPACING.md },
});
