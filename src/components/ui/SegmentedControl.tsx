import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** VoiceOver has no tab role. It announces the children of a tab bar as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** `undefined` selects no segment. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tabs` fills the width and switches views. `choice` fits its labels and sets a value. */
  kind?: 'tabs' | 'choice';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabs = kind === 'tabs';

  return (
    <View accessibilityRole={isTabs ? TAB_LIST_ROLE : 'radiogroup'} aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isTabs && styles.tabTarget]}
          >
            <View style={[styles.segment, isTabs && styles.tabSegment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={isTabs ? 1.15 : MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The track is drawn this much shorter, at the top and at the bottom, than the touch targets. */
const TRACK_INSET = SPACING.xs;
const SEGMENT_INSET = 3;

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', paddingHorizontal: SEGMENT_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceInset,
  },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: TRACK_INSET + SEGMENT_INSET,
  },
  tabTarget: { flex: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile - SEGMENT_INSET,
  },
  tabSegment: { paddingHorizontal: 0 },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
}));
