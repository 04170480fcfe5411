import { useNavigation } from 'expo-router';

import {
  createRemoveRequest,
  createRenameRequest,
  type DeviceNameProblem,
  findDeviceNameProblem,
} from '../../services/zigbee2mqtt/commands';
import type { BridgeReference, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { goBack } from '../navigation/goBack';
import { useZigbeeAction } from './useZigbeeAction';

const NAME_PROBLEM_MESSAGES: Record<DeviceNameProblem, string> = {
  empty: 'Enter a name',
  forbiddenCharacter: 'A name can’t contain +, # or control characters',
  outerSlash: 'A name can’t start or end with a slash',
  numericLastLevel: 'A name can’t end with a slash and a number',
};

interface DeviceManagement {
  isRemoving: boolean;
  renameDevice(): Promise<void>;
  removeDevice(): Promise<void>;
}

export function useDeviceManagement(bridge: BridgeReference, device: ZigbeeDevice): DeviceManagement {
  const dialogs = useDialogs();
  const showToast = useToast();
  const navigation = useNavigation();
  const renaming = useZigbeeAction(bridge.brokerId);
  const removal = useZigbeeAction(bridge.brokerId);

  // The request is sent from inside the prompt, which keeps the typed name when the bridge refuses it.
  async function submitName(input: string): Promise<string | undefined> {
    const name = input.trim();
    if (name === device.name) return undefined;
    const problem = findDeviceNameProblem(name);
    if (problem) return NAME_PROBLEM_MESSAGES[problem];
    const failure = await renaming.attemptAction((zigbee) =>
      zigbee.sendRequest(bridge, createRenameRequest(device, name)),
    );
    if (!failure) showToast({ tone: 'success', message: 'Device renamed' });
    return failure?.message;
  }

  async function renameDevice(): Promise<void> {
    await dialogs.prompt({
      title: 'Rename device',
      message: 'Its topic changes too. Update any automation or shortcut that uses the old one.',
      label: 'Device name',
      initialValue: device.name,
      confirmLabel: 'Rename',
      findError: submitName,
    });
  }

  async function requestRemoval({ isForced }: { isForced: boolean }): Promise<void> {
    const failure = await removal.attemptAction((zigbee) =>
      zigbee.sendRequest(bridge, createRemoveRequest(device, { isForced })),
    );
    if (!failure) {
      showToast({ tone: 'success', message: `${device.name} removed` });
      if (navigation.isFocused()) goBack();
    } else if (failure.isRefusedByBridge && !isForced) {
      const isConfirmed = await dialogs.confirm({
        title: `Force the removal of ${device.name}?`,
        message: `${failure.message}\n\nForcing only deletes it from the bridge. The device keeps the network key until you reset it.`,
        confirmLabel: 'Force remove',
        isDestructive: true,
      });
      if (isConfirmed) await requestRemoval({ isForced: true });
    } else {
      showToast({ tone: 'error', message: failure.message });
    }
  }

  async function removeDevice(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${device.name}?`,
      message: 'It leaves the Zigbee network. To use it again, you will have to pair it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await requestRemoval({ isForced: false });
  }

  return { isRemoving: removal.isRunning, renameDevice, removeDevice };
}
