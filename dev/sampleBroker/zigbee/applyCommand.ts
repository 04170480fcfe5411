import type { DeviceState, Expose } from './sampleDevices';

const PUBLISHED_AND_SETTABLE = 0b011;

function listStateProperties(exposes: Expose[]): string[] {
  return exposes.flatMap(({ property, access = 0, features = [] }) => {
    if (property === undefined) return listStateProperties(features);
    return (access & PUBLISHED_AND_SETTABLE) === PUBLISHED_AND_SETTABLE ? [property] : [];
  });
}

/** Returns the other properties that a real device changes along with `property`. */
function getSideEffects(property: string, value: unknown): DeviceState {
  if (property === 'brightness') return { state: value === 0 ? 'OFF' : 'ON' };
  if (property === 'color_temp') return { color_mode: 'color_temp' };
  if (property === 'color') return { color_mode: 'x' in Object(value) ? 'xy' : 'hs' };
  if (property === 'position') return { state: value === 0 ? 'CLOSE' : 'OPEN' };
  if (property !== 'state') return {};
  if (value === 'OPEN' || value === 'CLOSE') return { position: value === 'OPEN' ? 100 : 0 };
  if (value === 'LOCK' || value === 'UNLOCK') return { lock_state: value === 'LOCK' ? 'locked' : 'unlocked' };
  return {};
}

/** Returns the state after a `set` command. Properties that `exposes` does not allow are ignored. */
export function applyCommand(state: DeviceState, command: DeviceState, exposes: Expose[]): DeviceState {
  const changes: DeviceState = {};
  const sideEffects: DeviceState = {};
  for (const property of listStateProperties(exposes)) {
    const value = command[property];
    if (value === undefined || value === 'STOP') continue;
    const toggledValue = state[property] === 'ON' ? 'OFF' : 'ON';
    changes[property] = value === 'TOGGLE' ? toggledValue : value;
    Object.assign(sideEffects, getSideEffects(property, value));
  }
  return { ...state, ...sideEffects, ...changes };
}
