import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ChartPoint, getPlotGeometry, type PlotOptions } from '../../services/charts/chartGeometry';
import { useColors } from '../theme/ThemeContext';

const STROKE_WIDTH = 1.5;
const DOT_RADIUS = 2;

interface SparklineProps extends Partial<Omit<PlotOptions, 'inset'>> {
  points: readonly ChartPoint[];
}

/** A decorative line without axes. The text beside it carries the value. */
export function Sparkline({
  points,
  width = 64,
  height = 22,
  isStepped,
  includesZero,
}: SparklineProps): ReactNode {
  const colors = useColors();
  if (points.length === 0) {
    return null;
  }
  const { linePath, positions } = getPlotGeometry(points, {
    width,
    height,
    inset: DOT_RADIUS,
    isStepped,
    includesZero,
  });
  const [lastX, lastY] = positions[positions.length - 1];
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.accent} />
    </Svg>
  );
}
