import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getControlModel, listMainValues } from '../../services/zigbee2mqtt/controlModel';
import { formatIdentifier } from '../../services/zigbee2mqtt/parseExpose';
import type { BridgeReference, Control, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BinaryInput, isBinaryValueKnown } from './controls/BinaryInput';
import { PENDING_TEXT } from './controls/ControlLayout';
import { CoverButtons } from './controls/CoverButtons';
import type { InputProps } from './controls/inputProps';
import { NumericSlider } from './controls/NumericSlider';
import { SetpointStepper } from './controls/SetpointStepper';
import { DeviceRowLayout } from './DeviceRowLayout';
import { formatValue } from './formatValue';
import { RefreshButton } from './RefreshButton';
import { StaleNote } from './StaleNote';
import { summarizeReadings } from './summarizeReadings';
import { useDeviceSnapshot } from './useBridge';
import { useControlBinding } from './useControlBinding';

function MainInput({ control, label, binding }: InputProps<Control>): ReactNode {
  if (control.kind === 'enum') return <CoverButtons control={control} label={label} binding={binding} />;
  if (control.kind === 'numeric' && control.role === 'setpoint') {
    return <SetpointStepper control={control} label={label} binding={binding} />;
  }
  if (control.kind === 'numeric')
    return <NumericSlider control={control} label={`${label} brightness`} binding={binding} />;
  if (control.kind !== 'binary') return null;

  const name = formatIdentifier(control.endpoint ?? control.label);
  return (
    <View style={styles.gang}>
      <AppText color="textSecondary">{name}</AppText>
      <BinaryInput control={control} label={`${label}, ${name}`} binding={binding} />
    </View>
  );
}

export function DeviceRow({ bridge, device }: { bridge: BridgeReference; device: ZigbeeDevice }): ReactNode {
  const snapshot = useDeviceSnapshot(bridge.brokerId, device);
  const bindControl = useControlBinding(bridge, snapshot);
  const { report, isStale } = snapshot;
  const model = getControlModel(device.definition);

  // A slider or stepper needs a value to start from.
  const controls = model.mainControls.filter(
    (control) => control.kind !== 'numeric' || bindControl(control).value !== undefined,
  );
  const switches = controls.filter((control) => control.kind === 'binary');
  const mainSwitch = switches.length === 1 ? switches[0] : undefined;
  const hasTrailingSwitch =
    mainSwitch !== undefined && isBinaryValueKnown({ control: mainSwitch, binding: bindControl(mainSwitch) });
  const lowerControls = controls.filter((control) => control !== mainSwitch);

  const { leadReading, detail } = summarizeReadings(snapshot, { hasLead: !mainSwitch });
  const isPending = controls.some((control) => bindControl(control).isPending);
  const switchInput = mainSwitch && (
    <BinaryInput control={mainSwitch} label={device.name} binding={bindControl(mainSwitch)} />
  );

  return (
    <DeviceRowLayout
      bridge={bridge}
      snapshot={snapshot}
      detail={isPending ? PENDING_TEXT : detail}
      note={isStale && <StaleNote report={report} />}
      value={
        leadReading && (
          <AppText
            variant={leadReading.kind === 'numeric' ? 'heading' : 'body'}
            color={leadReading.kind === 'numeric' && !isStale ? 'text' : 'textSecondary'}
            isTabular
            numberOfLines={1}
          >
            {formatValue(leadReading, report?.values[leadReading.property])}
          </AppText>
        )
      }
      trailing={
        <>
          {(!report || isStale) && (
            <RefreshButton
              key={device.ieeeAddress}
              bridge={bridge}
              device={device}
              controls={listMainValues(model)}
              label={`Refresh ${device.name}`}
            />
          )}
          {hasTrailingSwitch && switchInput}
        </>
      }
      below={
        (lowerControls.length > 0 || (mainSwitch && !hasTrailingSwitch)) && (
          <>
            {!hasTrailingSwitch && switchInput}
            {lowerControls.map((control) => (
              <MainInput
                key={control.property}
                control={control}
                label={device.name}
                binding={bindControl(control)}
              />
            ))}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  gang: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
