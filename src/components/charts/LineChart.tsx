import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  type ChartPoint,
  findNearestIndex,
  getPlotGeometry,
  getTimeRange,
  type PlotOptions,
} from '../../services/charts/chartGeometry';
import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Plot, PLOT_INSET } from './Plot';
import { TimeAxis } from './TimeAxis';

/** A horizontal move of this many points reads the chart. A vertical one scrolls its list. */
const PAN_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps<Point> extends Pick<PlotOptions, 'isStepped' | 'includesZero'> {
  /** Oldest first. */
  points: readonly Point[];
  /** The accessible name. */
  label: string;
  formatPoint: (point: Point) => string;
  height?: number;
}

/** A line over a time axis. Touching it reads a value and holds the points still until release. */
export function LineChart<Point extends ChartPoint>({
  points: livePoints,
  label,
  formatPoint,
  height = 88,
  isStepped,
  includesZero,
}: LineChartProps<Point>): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touch, setTouch] = useState<{ points: readonly Point[]; x: number }>();
  const [announcedPoint, setAnnouncedPoint] = useState<Point>();

  const points = touch?.points ?? livePoints;
  if (points.length === 0) {
    return <View style={{ height }} />;
  }
  const geometry = getPlotGeometry(points, { width, height, inset: PLOT_INSET, isStepped, includesZero });
  const [startTime, endTime] = getTimeRange(points);
  const touchedIndex = touch && findNearestIndex(geometry.positions, touch.x);
  const announcedIndex = points.findIndex(({ time }) => time === announcedPoint?.time);
  const readIndex = touchedIndex ?? (announcedIndex === -1 ? points.length - 1 : announcedIndex);
  const readout = `${formatPoint(points[readIndex])} at ${format(points[readIndex].time, 'HH:mm:ss')}`;
  const touchedX = geometry.positions[readIndex][0];

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(({ x }) => setTouch({ points, x }))
    .onUpdate(({ x }) => setTouch({ points, x }))
    .onFinalize(() => setTouch(undefined));

  function stepAnnouncedPoint(actionName: string): void {
    // Stepping by time passes over points that share one.
    const { time } = points[readIndex];
    const nextPoint =
      actionName === 'increment'
        ? points.find((point) => point.time > time)
        : points.findLast((point) => point.time < time);
    setAnnouncedPoint(nextPoint ?? points[readIndex]);
  }

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          // On iOS, the `slider` role lacks the trait that lets VoiceOver swipe.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={points.length - 1}
          aria-valuenow={readIndex}
          aria-valuetext={readout}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => stepAnnouncedPoint(nativeEvent.actionName)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          {width > 0 && (
            <Plot geometry={geometry} width={width} height={height} selectedIndex={touchedIndex} />
          )}
        </View>
      </GestureDetector>
      {touch && (
        // The spacers keep the readout over the touched point and within the chart's width.
        <View style={styles.readoutTrack}>
          <View style={{ flex: touchedX }} />
          <AppText
            variant="label"
            color="background"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.readout}
          >
            {readout}
          </AppText>
          <View style={{ flex: width - touchedX }} />
        </View>
      )}
      <TimeAxis startTime={startTime} endTime={endTime} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.xs },
  readoutTrack: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  readout: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.text,
  },
}));
