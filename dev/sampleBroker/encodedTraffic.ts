import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { encode as encodeMessagePack } from '@msgpack/msgpack';
import { encode as encodeCbor } from 'cbor2/encoder';
import { gzipSync } from 'node:zlib';
import { encodePayload as encodeSparkplug } from 'sparkplug-payload/lib/sparkplugbpayload';

import { createHeatMapPng } from './heatMapImage';
import { createReading, startPeriodicTasks } from './periodicTasks';
import type { RunningBroker } from './startBroker';

/** Above 2^53, where a double would round it. */
const SERIAL_NUMBER = 9_007_199_254_740_993n;
const SPARKPLUG_SEQUENCE_COUNT = 256;

function createSoilReport(runIndex: number): Uint8Array {
  return encodeCbor({
    serial: SERIAL_NUMBER,
    moisture: createReading(runIndex, 38, 7),
    soil: { temperature: createReading(runIndex + 20, 16, 2), ph: createReading(runIndex, 6.5, 0.2) },
  });
}

function createTrackerReport(runIndex: number): Uint8Array {
  return encodeMessagePack({
    time: new Date(),
    speed: createReading(runIndex, 48, 30),
    position: [createReading(runIndex, 52.52, 0.01, 5), createReading(runIndex + 14, 13.4, 0.01, 5)],
  });
}

function createChargerReport(runIndex: number): Uint8Array {
  const writer = new BinaryWriter();
  writer.tag(1, WireType.LengthDelimited).string('charging');
  writer.tag(2, WireType.Varint).uint64(SERIAL_NUMBER);
  writer.tag(3, WireType.LengthDelimited).fork();
  writer.tag(1, WireType.Bit32).float(createReading(runIndex, 230, 3));
  writer.tag(2, WireType.Varint).uint32(createReading(runIndex + 5, 7_200, 400, 0));
  return writer.join().finish();
}

function createPumpReport(runIndex: number): Uint8Array {
  return encodeSparkplug({
    timestamp: Date.now(),
    seq: runIndex % SPARKPLUG_SEQUENCE_COUNT,
    metrics: [
      { name: 'Flow rate', type: 'Float', value: createReading(runIndex, 42, 6) },
      { name: 'Speed', type: 'Int32', value: createReading(runIndex + 8, 1_450, 90, 0) },
      { name: 'Running', type: 'Boolean', value: runIndex % 20 < 16 },
    ],
  });
}

function createGatewayReport(runIndex: number): Uint8Array {
  const loads = [0, 1, 2, 3].map((coreIndex) => createReading(runIndex + 7 * coreIndex, 35, 25, 0));
  return gzipSync(JSON.stringify({ hostname: 'gateway', uptime_s: 86_400 + 5 * runIndex, cpu_load: loads }));
}

function createAirReport(runIndex: number): string {
  return JSON.stringify({
    co2: String(createReading(runIndex, 720, 180, 0)),
    dust: `${createReading(runIndex + 11, 9, 4)} µg/m³`,
    window_open: runIndex % 24 >= 18,
  });
}

/** Each payload shows one decoder or one form of chart value. */
export const ENCODED_TOPICS: Record<
  string,
  { intervalMs: number; createPayload(runIndex: number): string | Uint8Array }
> = {
  'cameras/boiler/thermal': { intervalMs: 5_000, createPayload: createHeatMapPng },
  'gateway/report': { intervalMs: 5_000, createPayload: createGatewayReport },
  'greenhouse/soil/cbor': { intervalMs: 3_000, createPayload: createSoilReport },
  'vehicles/van/msgpack': { intervalMs: 3_000, createPayload: createTrackerReport },
  'garage/charger/protobuf': { intervalMs: 3_000, createPayload: createChargerReport },
  'spBv1.0/plant/DDATA/line-1/pump': { intervalMs: 2_000, createPayload: createPumpReport },
  'greenhouse/air': { intervalMs: 2_000, createPayload: createAirReport },
  'greenhouse/temperature': {
    intervalMs: 2_000,
    createPayload: (runIndex) => `${createReading(runIndex, 24, 3)} °C`,
  },
  'greenhouse/fan': { intervalMs: 4_000, createPayload: (runIndex) => (runIndex % 5 < 2 ? 'ON' : 'OFF') },
};

/** Publishes `ENCODED_TOPICS` periodically. Returns the function that stops it. */
export function startEncodedTraffic(broker: RunningBroker): () => void {
  return startPeriodicTasks(
    Object.entries(ENCODED_TOPICS).map(([topic, { intervalMs, createPayload }]) => ({
      intervalMs,
      run: (runIndex) => broker.publish(topic, createPayload(runIndex), { retain: true }),
    })),
  );
}
