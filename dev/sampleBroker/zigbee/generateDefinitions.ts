// Rewrites definitions.json. Run: npx tsx dev/sampleBroker/zigbee/generateDefinitions.ts && npm run format
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from 'zigbee-herdsman-converters/package.json';

import { loadConverterDefinitions } from './converterDefinitions';
import { JOINING_DEVICE, SAMPLE_DEVICES } from './sampleDevices';

const models = new Set([...SAMPLE_DEVICES, JOINING_DEVICE].map((device) => device.model));

writeFileSync(
  path.join(__dirname, 'definitions.json'),
  JSON.stringify({
    credit: `Generated from zigbee-herdsman-converters ${version}. Copyright (c) 2018 Koen Kanters, MIT License.`,
    definitions: loadConverterDefinitions().filter((definition) => models.has(definition.model)),
  }),
);
