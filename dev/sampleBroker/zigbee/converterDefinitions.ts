import { prepareDefinition } from 'zigbee-herdsman-converters';
import rawDefinitions from 'zigbee-herdsman-converters/devices/index';

import type { Definition } from './sampleDevices';

/** Returns every definition of `zigbee-herdsman-converters` as it appears in `bridge/devices`. */
export function loadConverterDefinitions(): Definition[] {
  return rawDefinitions.map((rawDefinition) => {
    const { model, vendor, description, exposes } = prepareDefinition(rawDefinition);
    const exposeList = typeof exposes === 'function' ? exposes({ isDummyDevice: true }, {}) : exposes;
    return { model, vendor, description, exposes: JSON.parse(JSON.stringify(exposeList)) };
  });
}
