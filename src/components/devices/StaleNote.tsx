import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceReport } from '../../types/zigbee2mqtt';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useLastSeenText } from './useLastSeenText';

export function StaleNote({ report }: { report: DeviceReport | undefined }): ReactNode {
  const lastSeenText = useLastSeenText(report);
  return (
    <View style={styles.note}>
      <Icon name="time-outline" size={13} color="warning" />
      <AppText variant="secondary" color="warning" isTabular style={styles.text}>
        {`Stale · ${lastSeenText}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
