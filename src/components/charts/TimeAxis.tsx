import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '../theme/tokens';
import { AppText } from '../ui/AppText';

const MAX_MILLISECOND_SPAN_MS = 3_000;
const MAX_SECOND_SPAN_MS = 10 * millisecondsInMinute;

function getTickPattern(spanMs: number): string {
  if (spanMs < MAX_MILLISECOND_SPAN_MS) {
    return 'HH:mm:ss.SSS';
  }
  if (spanMs < MAX_SECOND_SPAN_MS) {
    return 'HH:mm:ss';
  }
  return spanMs < millisecondsInDay ? 'HH:mm' : 'd MMM HH:mm';
}

/** Labels the start and the end of the range, and its middle if the labels are short. */
export function TimeAxis({ startTime, endTime }: { startTime: number; endTime: number }): ReactNode {
  const spanMs = endTime - startTime;
  const hasShortLabels = spanMs >= MAX_MILLISECOND_SPAN_MS && spanMs < millisecondsInDay;
  const middleTimes = hasShortLabels ? [startTime + spanMs / 2] : [];
  const times = spanMs === 0 ? [startTime] : [startTime, ...middleTimes, endTime];
  return (
    <View style={[styles.axis, spanMs === 0 && styles.centered]}>
      {times.map((time, index) => (
        <AppText key={index} variant="secondary" isTabular maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {format(time, getTickPattern(spanMs))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
