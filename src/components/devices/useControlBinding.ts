import { useShallow } from 'zustand/react/shallow';

import { isConfirmable } from '../../services/zigbee2mqtt/commands';
import { getMember } from '../../services/zigbee2mqtt/jsonPayload';
import type { BridgeReference, Control, DeviceSnapshot, JsonValue } from '../../types/zigbee2mqtt';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { useIsBridgeReachable } from './useBridge';
import { useZigbeeAction } from './useZigbeeAction';

/** What an input needs in order to show and change one value. */
export interface ControlBinding {
  /** The pending value if there is one, or else the reported one. `undefined` is unknown. */
  value: JsonValue | undefined;
  isPending: boolean;
  isDisabled: boolean;
  onChange(value: JsonValue): void;
}

/** Returns the function that binds a control to a device's state and its `set` topic. */
export function useControlBinding(
  bridge: BridgeReference,
  { device, report }: DeviceSnapshot,
): (control: Control) => ControlBinding {
  const { brokerId } = bridge;
  const dialogs = useDialogs();
  const showToast = useToast();
  const { runAction } = useZigbeeAction(brokerId, device.name);
  const isDisabled = !useIsBridgeReachable(bridge) || device.isDisabled;
  const pendingCommands = useAppStore(
    'zigbeeStore',
    useShallow((state) =>
      state.pendingCommands.filter(
        (command) => command.brokerId === brokerId && command.deviceTopic === device.topic,
      ),
    ),
  );

  async function sendValue(control: Control, value: JsonValue): Promise<void> {
    const isUnlocking = control.role === 'lock' && control.kind === 'binary' && value !== control.onValue;
    if (isUnlocking) {
      const isConfirmed = await dialogs.confirm({
        title: `Unlock ${device.name}?`,
        message: 'Anyone at the door will be able to open it.',
        confirmLabel: 'Unlock',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    const isDone = await runAction((zigbee) => zigbee.setValue(brokerId, device, control, value));
    if (isDone && !isConfirmable(control)) showToast({ tone: 'success', message: `Sent to ${device.name}` });
  }

  return (control) => {
    const pendingCommand = pendingCommands.find(({ property }) => property === control.property);
    return {
      // Zigbee2MQTT publishes null for a value that the device has not reported.
      value: pendingCommand?.value ?? getMember(report?.values, control.property) ?? undefined,
      isPending: pendingCommand !== undefined,
      isDisabled,
      onChange: (value) => void sendValue(control, value),
    };
  };
}
