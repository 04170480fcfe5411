import { Fragment, type ReactNode } from 'react';

import { getControlModel, listMainValues } from '../../services/zigbee2mqtt/controlModel';
import type { BridgeReference, Control, DeviceSnapshot, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { AppText } from '../ui/AppText';
import { BinaryInput, isBinaryValueKnown } from './controls/BinaryInput';
import { PENDING_TEXT } from './controls/ControlLayout';
import { DeviceRowLayout } from './DeviceRowLayout';
import { formatValue } from './formatValue';
import { MainInput } from './MainInput';
import { RefreshButton } from './RefreshButton';
import { StaleNote } from './StaleNote';
import { summarizeReadings } from './summarizeReadings';
import { useDeviceSnapshot } from './useBridge';
import { useControlBinding } from './useControlBinding';

function LeadReading({ control, snapshot }: { control: Control; snapshot: DeviceSnapshot }): ReactNode {
  const isNumber = control.kind === 'numeric';
  return (
    <AppText
      variant={isNumber ? 'heading' : 'body'}
      color={isNumber && !snapshot.isStale ? 'text' : 'textSecondary'}
      isTabular
      numberOfLines={1}
    >
      {formatValue(control, snapshot.report?.values[control.property])}
    </AppText>
  );
}

function StatusNote({
  snapshot: { availability, isStale, report },
}: {
  snapshot: DeviceSnapshot;
}): ReactNode {
  if (isStale) return <StaleNote report={report} />;
  if (availability !== 'offline') return null;
  return (
    <AppText variant="secondary" color="error">
      Offline
    </AppText>
  );
}

export function DeviceRow({ bridge, device }: { bridge: BridgeReference; device: ZigbeeDevice }): ReactNode {
  const snapshot = useDeviceSnapshot(bridge.brokerId, device);
  const bindControl = useControlBinding(bridge, snapshot);
  const model = getControlModel(device.definition);

  // A slider or stepper needs a value to start from.
  const controls = model.mainControls.filter(
    (control) => control.kind !== 'numeric' || bindControl(control).value !== undefined,
  );
  const switches = controls.filter((control) => control.kind === 'binary');
  const hasGangs = switches.length > 1;
  const trailingSwitch = switches.find(
    (control) => !hasGangs && isBinaryValueKnown({ control, binding: bindControl(control) }),
  );
  const lowerControls = controls.filter((control) => control !== trailingSwitch);
  const isPending = controls.some((control) => bindControl(control).isPending);
  const { leadReading, detail } = summarizeReadings(snapshot, { hasLead: !trailingSwitch });

  // The fragment's key keeps a recycled row from carrying over another device's spinner or switch animation.
  return (
    <DeviceRowLayout
      bridge={bridge}
      snapshot={snapshot}
      detail={isPending ? PENDING_TEXT : detail}
      note={<StatusNote snapshot={snapshot} />}
      value={leadReading && <LeadReading control={leadReading} snapshot={snapshot} />}
      trailing={
        <Fragment key={device.ieeeAddress}>
          {(!snapshot.report || snapshot.isStale) && (
            <RefreshButton
              bridge={bridge}
              device={device}
              controls={listMainValues(model)}
              label={`Refresh ${device.name}`}
            />
          )}
          {trailingSwitch && (
            <BinaryInput control={trailingSwitch} label={device.name} binding={bindControl(trailingSwitch)} />
          )}
        </Fragment>
      }
      below={
        lowerControls.length > 0 &&
        lowerControls.map((control) => (
          <MainInput
            key={control.property}
            control={control}
            label={device.name}
            binding={bindControl(control)}
            isGang={hasGangs}
          />
        ))
      }
    />
  );
}
