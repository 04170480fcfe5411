import type { NumericControl } from '../../types/zigbee2mqtt';

/** With more steps, a thumb cannot select a useful value, and the number is typed instead. */
const MAX_SLIDER_STEP_COUNT = 1_000;
const MAX_DECIMAL_COUNT = 9;

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** Returns the limits of a control that suits a slider. */
export function getSliderRange({ min, max, step }: NumericControl): SliderRange | undefined {
  if (min === undefined || max === undefined) return undefined;
  return (max - min) / step <= MAX_SLIDER_STEP_COUNT ? { min, max, step } : undefined;
}

/** Returns the nearest allowed value, free of the floating-point error of a slider's arithmetic. */
export function snapToStep(
  { min, max, step }: Pick<NumericControl, 'min' | 'max' | 'step'>,
  value: number,
): number {
  const origin = min ?? 0;
  const snappedValue = origin + Math.round((value - origin) / step) * step;
  const clampedValue = Math.min(Math.max(snappedValue, min ?? -Infinity), max ?? Infinity);
  return Number(clampedValue.toFixed(MAX_DECIMAL_COUNT));
}

/** Parses a typed number, which may have a decimal comma. Returns `undefined` if it is invalid or out of range. */
export function parseNumericInput({ min, max }: NumericControl, text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.');
  // A leading zero would be lost, and a lock's PIN is a numeric expose.
  if (!/^[-+]?(?!0\d)(\d+\.?\d*|\.\d+)$/.test(normalizedText)) return undefined;
  const value = Number(normalizedText);
  return value >= (min ?? -Infinity) && value <= (max ?? Infinity) ? value : undefined;
}
