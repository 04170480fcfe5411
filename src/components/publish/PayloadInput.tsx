import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { highlightJson } from '../../services/payloads/highlightJson';
import type { PayloadMode } from '../../types/templates';
import { useDependencies } from '../app/useAppStore';
import { HighlightedSpans } from '../payloads/HighlightedSpans';
import { ColorSchemeContext, useColors } from '../theme/ThemeContext';
import { MONO_CHARACTER_WIDTH_EM, SPACING, TEXT_STYLES } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { ROW_PADDING } from '../ui/Row';
import { MAX_ASSISTED_TEXT_LENGTH, type PayloadEditor } from './usePayloadEditor';

const MAX_NUMBERED_LINE_COUNT = 200;
const MIN_LINE_COUNT = 4;

const PLACEHOLDERS: Record<PayloadMode, string> = {
  text: 'Type a message',
  json: '{"key": "value"}',
  hex: '00 FF 10',
};

interface LineNumbersProps {
  lines: string[];
  width: number;
  errorLine: number | undefined;
}

/** Each row repeats its line invisibly, so that it wraps to the same height as in the input. */
function LineNumbers({ lines, width, errorLine }: LineNumbersProps): ReactNode {
  return (
    <View aria-hidden style={styles.lineNumbers}>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <AppText
            variant={index + 1 === errorLine ? 'monoStrong' : 'mono'}
            color={index + 1 === errorLine ? 'error' : 'textSecondary'}
            style={[styles.lineNumber, { width }]}
          >
            {index + 1}
          </AppText>
          <AppText variant="mono" style={styles.invisibleLine}>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface PayloadInputProps {
  editor: PayloadEditor;
  mode: PayloadMode;
  /** One-based. */
  errorLine: number | undefined;
  onFocusChange: (isFocused: boolean) => void;
  ref: Ref<TextInput>;
}

export function PayloadInput({ editor, mode, errorLine, onFocusChange, ref }: PayloadInputProps): ReactNode {
  const { HighlightedInput } = useDependencies();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const { fontScale } = useWindowDimensions();
  const { text } = editor;
  const isHighlighted = mode === 'json' && text.length <= MAX_ASSISTED_TEXT_LENGTH;
  const spans = isHighlighted ? highlightJson(text) : [{ type: 'plain' as const, text }];
  const lines = isHighlighted ? text.split('\n') : [];
  const hasLineNumbers = isHighlighted && lines.length <= MAX_NUMBERED_LINE_COUNT;
  const digitWidth = TEXT_STYLES.mono.fontSize * MONO_CHARACTER_WIDTH_EM * fontScale;
  const gutterWidth = ROW_PADDING + Math.ceil(String(lines.length).length * digitWidth) + SPACING.md;

  return (
    <View>
      {hasLineNumbers && <LineNumbers lines={lines} width={gutterWidth} errorLine={errorLine} />}
      <HighlightedInput
        // A native input keeps the old text's styles and its keyboard when its props change.
        key={mode}
        ref={ref}
        aria-label="Payload"
        value={text}
        placeholder={PLACEHOLDERS[mode]}
        selection={editor.requestedSelection}
        onChangeText={editor.handleChangeText}
        onSelectionChange={(event) => editor.handleSelectionChange(event.nativeEvent.selection)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        showSoftInputOnFocus={mode !== 'hex'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[
          styles.input,
          { color: colors.text, paddingLeft: hasLineNumbers ? gutterWidth : ROW_PADDING },
        ]}
      >
        {mode === 'json' ? <HighlightedSpans spans={spans} /> : undefined}
      </HighlightedInput>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.mono,
    minHeight: MIN_LINE_COUNT * TEXT_STYLES.mono.lineHeight + 2 * SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingRight: ROW_PADDING,
  },
  lineNumbers: { position: 'absolute', top: SPACING.md, left: 0, right: ROW_PADDING, pointerEvents: 'none' },
  line: { flexDirection: 'row' },
  lineNumber: { paddingRight: SPACING.md, textAlign: 'right' },
  invisibleLine: { flex: 1, opacity: 0 },
});
