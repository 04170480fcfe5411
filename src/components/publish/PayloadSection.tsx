import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { formatByteCount } from '../../services/formatting';
import { formatJson } from '../../services/payloads/jsonLines';
import type { DraftProblem } from '../../services/publishing/buildMessage';
import { convertPayload } from '../../services/publishing/convertPayload';
import { repairCurlyQuotes } from '../../services/publishing/curlyQuotes';
import type { DraftPayload } from '../../services/publishing/encodePayload';
import { getAsciiPreview } from '../../services/publishing/hexEditing';
import type { PayloadMode, PublishDraft } from '../../types/templates';
import { useToast } from '../dialogs/useToast';
import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';
import { ROW_PADDING } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { describeProblem } from './describeDraft';
import { PayloadInput } from './PayloadInput';
import type { PayloadEditor } from './usePayloadEditor';

const MODE_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'json', label: 'JSON' },
  { value: 'hex', label: 'Hex' },
] as const;

const ENCODING_LABELS = { utf8: 'UTF-8', latin1: 'Latin-1' };

interface PayloadSectionProps {
  draft: PublishDraft;
  editor: PayloadEditor;
  inputRef: Ref<TextInput>;
  problem: DraftProblem | undefined;
  byteCount: number | undefined;
  onChange: (fields: Partial<DraftPayload>) => void;
  onFocus: () => void;
}

function isValueMissingAtCursor(
  problem: DraftProblem | undefined,
  { text, selection }: PayloadEditor,
): boolean {
  if (problem?.code !== 'invalidJson' || problem.jsonError.code !== 'expectedValue') {
    return false;
  }
  return /^\s*[,}\]]$/.test(text.slice(selection.end, problem.jsonError.offset + 1));
}

export function PayloadSection(props: PayloadSectionProps): ReactNode {
  const { draft, editor, inputRef, byteCount, onChange, onFocus } = props;
  const { mode, encoding, payload } = draft;
  const styles = useStyles();
  const showToast = useToast();
  const [isFocused, setIsFocused] = useState(false);
  // An empty editor and a key that awaits its value cannot be sent, but are not mistakes.
  const isAwaitingValue = isFocused && isValueMissingAtCursor(props.problem, editor);
  const problem = payload === '' || isAwaitingValue ? undefined : props.problem;
  const isDeletingRetained = draft.retain && byteCount === 0 && mode !== 'json';

  function changeMode(newMode: PayloadMode): void {
    const { converted, error } = convertPayload(draft, newMode);
    if (!converted) {
      showToast({ tone: 'error', message: `Can’t switch. ${describeProblem(error)}.` });
      return;
    }
    if (converted.encoding !== encoding) {
      showToast({
        tone: 'neutral',
        message: `Switched to ${ENCODING_LABELS[converted.encoding]} to keep the bytes`,
      });
    }
    if (newMode !== mode) {
      setIsFocused(false);
      onChange(converted);
    }
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (hasFocus) {
      onFocus();
    }
  }

  return (
    <View style={styles.section}>
      <SegmentedControl
        kind="tabs"
        label="Payload mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      <Card style={isFocused ? styles.focusedCard : problem && styles.invalidCard}>
        <PayloadInput
          ref={inputRef}
          editor={editor}
          mode={mode}
          errorLine={problem && 'jsonError' in problem ? problem.jsonError.line : undefined}
          onFocusChange={handleFocusChange}
        />
        {problem?.code === 'curlyQuotes' ? (
          <View style={styles.banner}>
            <Banner
              tone="error"
              action={{
                label: 'Fix quotes',
                onPress: () => onChange({ payload: repairCurlyQuotes(payload) }),
              }}
            >
              {describeProblem(problem)}
            </Banner>
          </View>
        ) : (
          <FieldMessage
            error={describeProblem(problem)}
            warning={
              isDeletingRetained
                ? 'An empty retained message deletes the topic’s retained message'
                : undefined
            }
            hint={isAwaitingValue ? 'Choose or type a value' : undefined}
            style={styles.message}
          />
        )}
        <Divider />
        <View style={styles.footer}>
          {mode === 'hex' ? (
            <>
              <AppText variant="label" color="textSecondary">
                ASCII
              </AppText>
              <AppText variant="mono" numberOfLines={2} style={styles.asciiPreview}>
                {getAsciiPreview(payload)}
              </AppText>
            </>
          ) : (
            <View style={styles.tools}>
              <View role="radiogroup" aria-label="Encoding" style={styles.encodings}>
                {(['utf8', 'latin1'] as const).map((value) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={ENCODING_LABELS[value]}
                    isSelected={value === encoding}
                    onPress={() => onChange({ encoding: value })}
                  />
                ))}
              </View>
              {mode === 'json' && (
                <Chip
                  label="Format"
                  icon="code-slash"
                  disabled={props.problem !== undefined}
                  onPress={() => onChange({ payload: formatJson(payload) })}
                />
              )}
            </View>
          )}
          {byteCount !== undefined && (
            <AppText variant="secondary" isTabular>
              {formatByteCount(byteCount)}
            </AppText>
          )}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm, marginTop: -SPACING.md },
  focusedCard: { borderColor: colors.accent },
  invalidCard: { borderColor: colors.error },
  message: { paddingHorizontal: ROW_PADDING, paddingBottom: SPACING.md },
  banner: { padding: SPACING.sm, paddingTop: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: ROW_PADDING,
  },
  asciiPreview: { flex: 1, paddingVertical: SPACING.xs },
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  encodings: { flexDirection: 'row', gap: SPACING.xs },
}));
