import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { buildChart } from '../../services/charts/chartSeries';
import { getMember } from '../../services/zigbee2mqtt/jsonPayload';
import type { Control, DeviceSnapshot } from '../../types/zigbee2mqtt';
import { Sparkline } from '../charts/Sparkline';
import { SPACING } from '../theme/tokens';
import { useReaderSelection } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ROW_PADDING } from '../ui/Row';
import { useHasLargeText } from '../ui/useHasLargeText';
import { getControlLabel } from './deviceText';
import { formatValue } from './formatValue';

/** Fits a tile on a screen 320 pt wide. */
const SPARKLINE_WIDTH = 108;

/** Other kinds of value are too long for a tile. */
export function isTileReading({ kind }: Control): boolean {
  return kind === 'numeric' || kind === 'binary' || kind === 'enum';
}

interface ReadingTilesProps {
  brokerId: string;
  snapshot: DeviceSnapshot;
  controls: readonly Control[];
}

export function ReadingTiles({ brokerId, snapshot, controls }: ReadingTilesProps): ReactNode {
  const { device, report, isStale } = snapshot;
  const hasLargeText = useHasLargeText();
  const history = useReaderSelection(
    brokerId,
    useShallow((reader) => reader.getHistory(device.topic)),
  );
  const { series } = useMemo(() => buildChart(history, undefined), [history]);

  return (
    <View style={styles.tiles}>
      {controls.map((control) => {
        const value = getMember(report?.values, control.property) ?? '';
        const points =
          series.find(({ path }) => path.length === 1 && path[0] === control.property)?.points ?? [];
        return (
          <Card key={control.property} accessible style={[styles.tile, hasLargeText && styles.wideTile]}>
            <AppText variant="secondary">{getControlLabel(control)}</AppText>
            <AppText
              variant={value === '' || control.kind === 'enum' ? 'heading' : 'subtitle'}
              color={value === '' || isStale ? 'textSecondary' : 'text'}
              isTabular
              numberOfLines={3}
            >
              {formatValue(control, value)}
            </AppText>
            {control.kind === 'numeric' && points.length > 1 && (
              <Sparkline points={points} width={SPARKLINE_WIDTH} />
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '45%', gap: 2, padding: ROW_PADDING },
  wideTile: { flexBasis: '100%' },
});
