import { createReading, type PeriodicTask, startPeriodicTasks } from './periodicTasks';
import { type DeviceState, JOINING_DEVICE, SAMPLE_DEVICES } from './zigbee/sampleDevices';
import type { ZigbeeHome } from './zigbee/ZigbeeHome';

const JOIN_ATTEMPT_INTERVAL_MS = 5_000;

/** Makes the home's sensors report, and lets a new device join once that is allowed. */
export function startHomeActivity(home: ZigbeeHome): () => void {
  function createReportTask(
    name: string,
    intervalMs: number,
    getChanges: (runIndex: number, state: DeviceState) => DeviceState,
  ): PeriodicTask {
    // The address stays valid when the user renames the device.
    const { ieeeAddress } = SAMPLE_DEVICES.find((device) => device.name === name)!;
    return {
      intervalMs,
      run(runIndex) {
        const state = home.getState(ieeeAddress);
        return state && home.reportState(ieeeAddress, getChanges(runIndex, state));
      },
    };
  }

  return startPeriodicTasks([
    createReportTask('Kitchen climate', 3_000, (runIndex) => ({
      temperature: createReading(runIndex, 21.4, 1),
      humidity: createReading(-runIndex, 48.2, 4.5),
      pressure: createReading(runIndex / 3, 1013, 2),
      linkquality: createReading(runIndex * 5, 156, 12, 0),
    })),
    createReportTask('Washer plug', 1_000, (runIndex, state) => {
      const power = state.state === 'ON' ? createReading(runIndex, 412.6, 180) : 0;
      const energy = Number(state.energy) + (power > 0 && runIndex % 60 === 59 ? 0.01 : 0);
      return { power, current: Number((power / 231).toFixed(2)), energy: Number(energy.toFixed(2)) };
    }),
    createReportTask('Hallway motion', 7_000, (runIndex) => ({
      occupancy: runIndex % 4 === 2,
      illuminance: createReading(runIndex, 38, 14, 0),
    })),
    createReportTask('Front door', 15_000, (runIndex) => ({ contact: runIndex % 6 !== 3 })),
    createReportTask('Radiator', 20_000, (runIndex, state) => {
      const temperature = createReading(runIndex, 20.5, 0.6);
      const isHeating = state.system_mode !== 'off' && temperature < Number(state.occupied_heating_setpoint);
      return { local_temperature: temperature, running_state: isHeating ? 'heat' : 'idle' };
    }),
    {
      intervalMs: JOIN_ATTEMPT_INTERVAL_MS,
      run: () => home.isJoiningAllowed && !home.getState(JOINING_DEVICE.ieeeAddress) && home.joinDevice(),
    },
  ]);
}
