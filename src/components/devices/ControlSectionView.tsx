import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BridgeReference, ControlSection, DeviceSnapshot } from '../../types/zigbee2mqtt';
import { SPACING } from '../theme/tokens';
import { Section, SectionTitle } from '../ui/Section';
import { ControlRow } from './controls/ControlRow';
import { getSectionTitle } from './deviceText';
import { isTileReading, ReadingTiles } from './ReadingTiles';
import { RefreshButton } from './RefreshButton';
import { useControlBinding } from './useControlBinding';

interface ControlSectionViewProps {
  bridge: BridgeReference;
  snapshot: DeviceSnapshot;
  section: ControlSection;
}

export function ControlSectionView({ bridge, snapshot, section }: ControlSectionViewProps): ReactNode {
  const bindControl = useControlBinding(bridge, snapshot);
  const { kind, controls } = section;
  const title = getSectionTitle(section);
  const tileControls = kind === 'readings' ? controls.filter(isTileReading) : [];
  const rowControls = controls.filter((control) => !tileControls.includes(control));
  // The summary's refresh button covers every other section.
  const hasRefreshButton = kind === 'config' || kind === 'diagnostic';

  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <SectionTitle>{title}</SectionTitle>
        {hasRefreshButton && (
          <View style={styles.refreshButton}>
            <RefreshButton
              bridge={bridge}
              device={snapshot.device}
              controls={controls}
              label={`Refresh ${title.toLowerCase()}`}
            />
          </View>
        )}
      </View>
      {tileControls.length > 0 && (
        <ReadingTiles brokerId={bridge.brokerId} snapshot={snapshot} controls={tileControls} />
      )}
      {rowControls.length > 0 && (
        <Section>
          {rowControls.map((control) => (
            <ControlRow
              key={control.property}
              control={control}
              binding={bindControl(control)}
              isDetailed={kind === 'config' || kind === 'controls' || kind === 'diagnostic'}
            />
          ))}
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  refreshButton: { marginVertical: -SPACING.md },
});
