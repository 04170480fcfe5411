import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { PlotGeometry } from '../../services/charts/chartGeometry';
import { useColors } from '../theme/ThemeContext';

/** The distance from the edges of the drawing to the extreme points. */
export const PLOT_INSET = 6;

const STROKE_WIDTH = 2;
const MARKER_RADIUS = 4;
const AREA_OPACITY = 0.12;

interface PlotProps {
  geometry: PlotGeometry;
  width: number;
  height: number;
  selectedIndex: number | undefined;
}

/** Draws the grid, the line and a marker on the selected or else the latest point. */
export function Plot({ geometry, width, height, selectedIndex }: PlotProps): ReactNode {
  const colors = useColors();
  const { positions, linePath, areaPath } = geometry;
  const [markerX, markerY] = positions[selectedIndex ?? positions.length - 1];
  return (
    <Svg width={width} height={height} aria-hidden>
      {[PLOT_INSET, height / 2, height - PLOT_INSET].map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={areaPath} fill={colors.accent} fillOpacity={AREA_OPACITY} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectedIndex !== undefined && (
        <Line x1={markerX} x2={markerX} y1={0} y2={height} stroke={colors.textSecondary} />
      )}
      <Circle
        cx={markerX}
        cy={markerY}
        r={MARKER_RADIUS}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
