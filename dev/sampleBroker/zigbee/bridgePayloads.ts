import { definitions } from './definitions.json';
import type { Definition, SampleDevice } from './sampleDevices';

export type BridgeMajorVersion = 1 | 2;

const COORDINATOR_ADDRESS = '0x00124b0024c8d100';

/** Zigbee2MQTT appends this expose to every definition. */
const LINK_QUALITY_EXPOSE = {
  type: 'numeric',
  name: 'linkquality',
  label: 'Linkquality',
  property: 'linkquality',
  access: 1,
  category: 'diagnostic',
  unit: 'lqi',
  value_min: 0,
  value_max: 255,
};

export function getDefinition(model: string): Definition {
  const definition = (definitions as Definition[]).find((candidate) => candidate.model === model);
  if (!definition) throw new Error(`model ${model} is not in definitions.json`);
  return { ...definition, exposes: [...definition.exposes, LINK_QUALITY_EXPOSE] };
}

/** Returns the content of `bridge/devices`. */
export function createDeviceList(devices: SampleDevice[], majorVersion: BridgeMajorVersion = 2): object[] {
  const coordinator = {
    ieee_address: COORDINATOR_ADDRESS,
    friendly_name: 'Coordinator',
    type: 'Coordinator',
  };
  const entries = devices.map(({ ieeeAddress, name, model, isBatteryPowered }) => ({
    ieee_address: ieeeAddress,
    friendly_name: name,
    type: isBatteryPowered ? 'EndDevice' : 'Router',
    power_source: isBatteryPowered ? 'Battery' : 'Mains (single phase)',
    supported: model !== null,
    disabled: false,
    interviewing: false,
    interview_completed: model !== null,
    ...(majorVersion === 2 && { interview_state: model === null ? 'FAILED' : 'SUCCESSFUL' }),
    definition: model === null ? null : getDefinition(model),
  }));
  return [coordinator, ...entries];
}

/** Returns the content of `bridge/info`. Joining is allowed when `permitJoinSec` is above 0. */
export function createBridgeInfo(permitJoinSec: number, majorVersion: BridgeMajorVersion): object {
  const countdown =
    majorVersion === 2
      ? { permit_join_end: Date.now() + permitJoinSec * 1_000 }
      : { permit_join_timeout: permitJoinSec };
  return {
    version: majorVersion === 2 ? '2.15.0' : '1.42.0',
    coordinator: { type: 'zStack3x0', ieee_address: COORDINATOR_ADDRESS },
    network: { channel: 15, pan_id: 6754 },
    restart_required: false,
    permit_join: permitJoinSec > 0,
    ...(permitJoinSec > 0 && countdown),
  };
}
