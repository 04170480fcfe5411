import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { deleteHex, type EditedText, insertHex } from '../../services/publishing/hexEditing';
import { useReportFailure } from '../dialogs/useToast';
import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { createThemedStyles } from '../theme/ThemeContext';
import { FONT_FAMILIES, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible';
import type { PayloadEditor } from './usePayloadEditor';

/** The last row ends with the paste and delete keys. */
const REGULAR_LAYOUT = { upperRows: ['123ABC', '456DEF'], lastRow: '7890' };
const LOW_WINDOW_LAYOUT = { upperRows: ['1234567890'], lastRow: 'ABCDEF' };

/** In a lower window the keypad can cover the editor. */
const MIN_UNCOVERED_WINDOW_HEIGHT = 760;
const ECHO_LENGTH_BEFORE_CURSOR = 20;
const ECHO_LENGTH_AFTER_CURSOR = 6;

/** Repeats the digits around the cursor. */
function CursorEcho({ text, offset }: { text: string; offset: number }): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      aria-hidden
      variant="mono"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.echo}
    >
      {text.slice(Math.max(0, offset - ECHO_LENGTH_BEFORE_CURSOR), offset)}
      <AppText variant="monoStrong" color="accent">
        |
      </AppText>
      {text.slice(offset, offset + ECHO_LENGTH_AFTER_CURSOR)}
    </AppText>
  );
}

/** Takes the place of the system keyboard in hex mode, and yields to it while another field is edited. */
export function HexKeypad({ editor }: { editor: PayloadEditor }): ReactNode {
  const styles = useStyles();
  const reportFailure = useReportFailure();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { upperRows, lastRow } = useIsLowWindow() ? LOW_WINDOW_LAYOUT : REGULAR_LAYOUT;
  const hasEcho = useWindowDimensions().height < MIN_UNCOVERED_WINDOW_HEIGHT;
  const { text, selection } = editor;

  function applyKey(edit: EditedText): void {
    playHaptic('selection');
    editor.applyEdit(edit);
  }

  async function pasteText(): Promise<void> {
    applyKey(insertHex(text, selection, await getStringAsync()));
  }

  function renderDigits(digits: string): ReactNode {
    return [...digits].map((digit) => (
      <Touchable
        key={digit}
        aria-label={digit}
        feedback="highlight"
        onPress={() => applyKey(insertHex(text, selection, digit))}
        style={styles.key}
      >
        <AppText
          color={digit >= 'A' ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.digit}
        >
          {digit}
        </AppText>
      </Touchable>
    ));
  }

  return (
    <View style={styles.keypad}>
      {!isKeyboardVisible && (
        <View role="toolbar" aria-label="Hex keypad" style={styles.rows}>
          {hasEcho && <CursorEcho text={text} offset={selection.end} />}
          {upperRows.map((digits) => (
            <View key={digits} style={styles.row}>
              {renderDigits(digits)}
            </View>
          ))}
          <View style={styles.row}>
            {renderDigits(lastRow)}
            <IconButton
              icon="clipboard-outline"
              label="Paste"
              color="text"
              size={20}
              onPress={() => reportFailure(pasteText(), 'Could not read the clipboard')}
              style={[styles.key, styles.actionKey]}
            />
            <IconButton
              icon="backspace-outline"
              label="Delete digit"
              color="text"
              onPress={() => applyKey(deleteHex(text, selection))}
              style={[styles.key, styles.actionKey]}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { paddingTop: 10 },
  rows: { gap: SPACING.xs, paddingBottom: 10 },
  echo: { marginTop: -SPACING.xs, textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  actionKey: { backgroundColor: colors.surfaceInset },
  digit: { fontFamily: FONT_FAMILIES.monoSemibold, fontSize: 18, lineHeight: 24 },
}));
