import { type ReactNode, useMemo } from 'react';
import { ScrollView } from 'react-native';

import type { JsonSuggester } from '../../services/completion/createJsonSuggester';
import { highlightJson } from '../../services/payloads/highlightJson';
import { HighlightedSpans } from '../payloads/HighlightedSpans';
import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { playHaptic } from '../ui/haptics';
import { Touchable } from '../ui/Touchable';
import { useCompletionReader } from './useCompletionReader';
import { MAX_ASSISTED_TEXT_LENGTH, type PayloadEditor } from './usePayloadEditor';

const MAX_LABEL_LENGTH = 60;
const MAX_CHIP_WIDTH = 220;

interface JsonSuggestionBarProps {
  brokerId: string;
  topic: string;
  editor: PayloadEditor;
  suggestTokens: JsonSuggester;
}

export function JsonSuggestionBar({
  brokerId,
  topic,
  editor,
  suggestTokens,
}: JsonSuggestionBarProps): ReactNode {
  const styles = useStyles();
  const reader = useCompletionReader(brokerId);
  const { text, selection } = editor;
  const { start, end } = selection;
  const suggestions = useMemo(
    () =>
      // A suggestion replaces the selected text, as typing would.
      text.length <= MAX_ASSISTED_TEXT_LENGTH
        ? suggestTokens(reader, topic, text.slice(0, start) + text.slice(end), start)
        : [],
    [suggestTokens, reader, topic, text, start, end],
  );

  if (suggestions.length === 0) {
    return (
      <AppText
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.hint}
      >
        {text === '' ? 'Suggestions come from this topic’s JSON messages' : 'No suggestions here'}
      </AppText>
    );
  }

  return (
    <ScrollView
      // Each new set of suggestions starts at its first one.
      key={suggestions[0].label}
      horizontal
      role="toolbar"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ kind, label, textBefore, textAfter }, index) => {
        const shortLabel = label.slice(0, MAX_LABEL_LENGTH);
        return (
          <Touchable
            key={index}
            aria-label={`Insert ${shortLabel}`}
            onPress={() => {
              playHaptic('selection');
              editor.applyEdit({ text: textBefore + textAfter, cursorOffset: textBefore.length });
            }}
            style={styles.chip}
          >
            <AppText variant="monoStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              <HighlightedSpans
                spans={kind === 'key' ? [{ type: 'key', text: shortLabel }] : highlightJson(shortLabel)}
              />
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: { flex: 1 },
  bar: { flex: 1, marginLeft: -SPACING.lg },
  chips: { gap: 6, paddingLeft: SPACING.lg },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
}));
