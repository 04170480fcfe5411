import Slider from '@react-native-community/slider';
import { type ReactNode, useId, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type SliderRange, snapToStep } from '../../../services/zigbee2mqtt/numericRange';
import { useColors } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { UNKNOWN_VALUE_TEXT } from '../formatValue';

/** A screen reader's swipe crosses the range in at most this many steps. */
const MAX_SWIPE_COUNT = 10;
const GRADIENT_HEIGHT = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  label: string;
  range: SliderRange;
  /** `undefined` is unknown. */
  value: number | undefined;
  formatValue(value: number): string;
  /** Colors from the lowest value to the highest, drawn in place of the track. */
  gradient?: string[];
  isDisabled: boolean;
  /** Called once, on release. */
  onChange(value: number): void;
}

function GradientTrack({ gradient }: { gradient: string[] }): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {gradient.map((color, index) => (
              <Stop key={index} offset={index / (gradient.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GRADIENT_HEIGHT} rx={GRADIENT_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function ValueSlider({
  label,
  range,
  value,
  formatValue,
  gradient,
  isDisabled,
  onChange,
}: ValueSliderProps): ReactNode {
  const colors = useColors();
  const [draggedValue, setDraggedValue] = useState<number>();
  const { min, max, step } = range;
  const shownValue = draggedValue ?? value;
  const valueText = shownValue === undefined ? UNKNOWN_VALUE_TEXT : formatValue(shownValue);
  const stepCount = Math.ceil((max - min) / step);
  // The native slider counts whole steps, since it holds single-precision numbers.
  const stepIndex = Math.round((snapToStep(range, shownValue ?? min) - min) / step);
  const getStepValue = (index: number): number => snapToStep(range, min + index * step);

  /** A change event outside a drag has no release after it, and is ignored. */
  function followDrag(index: number): void {
    setDraggedValue((previousValue) => (previousValue === undefined ? undefined : getStepValue(index)));
  }

  function commitStep(index: number): void {
    setDraggedValue(undefined);
    if (getStepValue(index) !== value) onChange(getStepValue(index));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const direction = actionName === 'increment' ? 1 : -1;
    if (!isDisabled) commitStep(stepIndex + direction * Math.ceil(stepCount / MAX_SWIPE_COUNT));
  }

  // The native slider reports no release for a screen reader's swipe, so this view takes its place there.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.line}
    >
      <View aria-hidden style={[styles.track, isDisabled && styles.disabled]}>
        {gradient && <GradientTrack gradient={gradient} />}
        <Slider
          testID={`${label} slider`}
          minimumValue={0}
          maximumValue={stepCount}
          step={1}
          value={stepIndex}
          disabled={isDisabled}
          minimumTrackTintColor={gradient ? 'transparent' : colors.accent}
          maximumTrackTintColor={gradient ? 'transparent' : colors.toggleTrack}
          thumbTintColor={shownValue === undefined ? colors.textSecondary : colors.accent}
          onSlidingStart={(index) => setDraggedValue(getStepValue(index))}
          onValueChange={followDrag}
          onSlidingComplete={commitStep}
          style={styles.slider}
        />
      </View>
      <AppText variant="secondary" isTabular style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  slider: { height: MIN_TOUCH_SIZE },
  gradient: { position: 'absolute', left: 0, right: 0 },
  value: { minWidth: 50, textAlign: 'right' },
});
