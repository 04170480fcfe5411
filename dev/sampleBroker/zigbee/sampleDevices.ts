export type DeviceState = Record<string, unknown>;

export interface Expose {
  type: string;
  property?: string;
  access?: number;
  features?: Expose[];
}

export interface Definition {
  model: string;
  vendor: string;
  description: string;
  exposes: Expose[];
}

export interface SampleDevice {
  name: string;
  ieeeAddress: string;
  /** A model in definitions.json, or `null` for a device whose interview failed. */
  model: string | null;
  state: DeviceState;
  isBatteryPowered?: boolean;
  /** An offline device ignores commands. */
  isOffline?: boolean;
  /** A silent device publishes nothing until it receives a command. */
  isSilent?: boolean;
  /** How long before the home started the device was last heard. */
  lastSeenAgeMs?: number;
}

const HOUR_MS = 3_600_000;

export const SAMPLE_DEVICES: SampleDevice[] = [
  {
    name: 'Desk lamp',
    ieeeAddress: '0x000d6ffffe3a1c01',
    model: 'LED2003G10',
    state: { state: 'ON', brightness: 184, color_temp: 370, power_on_behavior: 'previous', linkquality: 204 },
  },
  {
    name: 'Kitchen climate',
    ieeeAddress: '0x00158d0004a1b202',
    model: 'WSDCGQ11LM',
    isBatteryPowered: true,
    state: {
      temperature: 21.4,
      humidity: 48.2,
      pressure: 1013,
      battery: 87,
      voltage: 2985,
      linkquality: 156,
    },
  },
  {
    name: 'Front door',
    ieeeAddress: '0x00158d0004a1b203',
    model: 'MCCGQ11LM',
    isBatteryPowered: true,
    state: { contact: true, battery: 91, voltage: 3005, device_temperature: 19, linkquality: 132 },
  },
  {
    name: 'Washer plug',
    ieeeAddress: '0xa4c138d95e7f0304',
    model: 'TS011F_plug_1',
    state: {
      power: 412.6,
      energy: 88.14,
      state: 'ON',
      current: 1.79,
      voltage: 231,
      countdown: 0,
      child_lock: 'UNLOCK',
      power_outage_memory: 'restore',
      indicator_mode: 'off/on',
      linkquality: 180,
    },
  },
  {
    name: 'Hallway motion',
    ieeeAddress: '0x00158d0004a1b205',
    model: 'RTCGQ11LM',
    isBatteryPowered: true,
    state: { occupancy: false, illuminance: 38, battery: 100, voltage: 3025, linkquality: 147 },
  },
  {
    name: 'Radiator',
    ieeeAddress: '0x00158d0001922f06',
    model: 'SPZB0001',
    isBatteryPowered: true,
    state: {
      system_mode: 'heat',
      local_temperature: 20.5,
      occupied_heating_setpoint: 21.5,
      current_heating_setpoint: 21.5,
      running_state: 'heat',
      pi_heating_demand: 35,
      local_temperature_calibration: 0,
      child_lock: 'UNLOCK',
      trv_mode: 2,
      battery: 70,
      linkquality: 112,
    },
  },
  {
    name: 'Back door lock',
    ieeeAddress: '0x000d6f0010c2d407',
    model: 'YRD226HA2619',
    isBatteryPowered: true,
    state: {
      state: 'LOCK',
      lock_state: 'locked',
      auto_relock_time: 30,
      sound_volume: 'low_volume',
      battery: 64,
      linkquality: 98,
    },
  },
  {
    name: 'Bedroom/Blind',
    ieeeAddress: '0x000d6ffffe3a1c08',
    model: 'E1757',
    isBatteryPowered: true,
    state: { state: 'OPEN', position: 60, battery: 78, linkquality: 121 },
  },
  {
    name: 'Living room/Floor lamp',
    ieeeAddress: '0x0017880104e45509',
    model: '9290012573A',
    state: {
      state: 'ON',
      brightness: 120,
      color_mode: 'hs',
      color: { hue: 280, saturation: 65 },
      color_temp: 300,
      update: { state: 'available', installed_version: 16786434, latest_version: 16787456 },
      linkquality: 236,
    },
  },
  {
    name: 'Kitchen switch',
    ieeeAddress: '0x00158d0004a1b20a',
    model: 'QBKG03LM',
    state: {
      state_left: 'ON',
      state_right: 'OFF',
      operation_mode_left: 'control_left_relay',
      operation_mode_right: 'control_right_relay',
      device_temperature: 27,
      linkquality: 168,
    },
  },
  {
    name: 'Water leak',
    ieeeAddress: '0x00158d0004a1b20b',
    model: 'SJCGQ11LM',
    isBatteryPowered: true,
    lastSeenAgeMs: 3 * HOUR_MS,
    state: { water_leak: false, battery: 14, voltage: 2815, linkquality: 76 },
  },
  {
    name: 'Garden plug',
    ieeeAddress: '0x000d6ffffe3a1c0c',
    model: 'E160x/E170x/E190x',
    isOffline: true,
    lastSeenAgeMs: 26 * HOUR_MS,
    state: { state: 'OFF', linkquality: 42 },
  },
  {
    name: 'Porch fan',
    ieeeAddress: '0x0022a3000016ba0d',
    model: '99432',
    isSilent: true,
    state: { fan_state: 'OFF', fan_mode: 'low', state: 'OFF', brightness: 254, linkquality: 88 },
  },
];

/** Joins the network while joining is allowed. */
export const JOINING_DEVICE: SampleDevice = {
  name: '0x00158d0004a1b20e',
  ieeeAddress: '0x00158d0004a1b20e',
  model: 'WXKG01LM',
  isBatteryPowered: true,
  state: { action: 'single', battery: 100, voltage: 3042, linkquality: 190 },
};

/** Returns `deviceCount` numbered copies of the sample devices, for tests at scale. */
export function createManyDevices(deviceCount: number): SampleDevice[] {
  return Array.from({ length: deviceCount }, (_, index) => {
    const device = SAMPLE_DEVICES[index % SAMPLE_DEVICES.length];
    const ieeeAddress = `0x${index.toString(16).padStart(16, '0')}`;
    return { ...device, name: `${device.name} ${index + 1}`, ieeeAddress };
  });
}
