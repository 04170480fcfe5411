import { createReading, startPeriodicTasks } from './periodicTasks';
import type { RunningBroker } from './startBroker';

const METER_FRAME_BYTE_COUNT = 104;

const LOG_LINES = [
  'INFO  Irrigation zone 2 opened for 10 min',
  'INFO  Backup finished: 1.8 GB in 42 s',
  'WARN  Garage sensor answered after 3 retries',
  'INFO  Heating schedule switched to comfort',
  'ERROR Garden plug did not answer',
];

const RETAINED_MESSAGES: [topic: string, payload: string | Uint8Array][] = [
  ['garage/door/state', 'closed'],
  ['garage/status', 'online'],
  ['solar/inverter/info', '{"serial":9007199254740993,"firmware":"4.2.1","rated_kw":5.0,"strings":[10,8]}'],
  ['site/building-a/floor-2/room-14/setpoint', '20.5'],
  ['weather/forecast', 'Light rain until noon, then clearing. High 14 °C.'],
  ['legacy/display/greeting', Buffer.from('Grüße', 'latin1')],
];

/** A binary frame: a 3-byte marker, a flag byte, an ASCII tag, a sequence number and 16-bit samples. */
function createMeterFrame(sequenceNumber: number): Buffer {
  const frame = Buffer.alloc(METER_FRAME_BYTE_COUNT);
  frame.set([0x00, 0xff, 0x10, 0x00]);
  frame.write('METR', 4, 'ascii');
  frame.writeUInt32BE(sequenceNumber, 8);
  for (let offset = 12; offset < frame.length; offset += 2) {
    frame.writeUInt16BE(createReading(sequenceNumber + offset, 30_000, 29_000, 0), offset);
  }
  return frame;
}

/** Publishes numbers, text, binary frames and retained messages. Returns the function that stops them. */
export function startPlainTraffic(broker: RunningBroker): () => void {
  for (const [topic, payload] of RETAINED_MESSAGES) void broker.publish(topic, payload, { retain: true });

  function publishReading(topic: string, mean: number, amplitude: number): (runIndex: number) => unknown {
    return (runIndex) =>
      broker.publish(topic, `${createReading(runIndex, mean, amplitude)}`, { retain: true });
  }

  return startPeriodicTasks([
    { intervalMs: 500, run: publishReading('solar/inverter/power', 2_840, 900) },
    { intervalMs: 5_000, run: publishReading('solar/battery/charge', 76, 6) },
    { intervalMs: 4_000, run: publishReading('weather/temperature', 11.8, 1.5) },
    { intervalMs: 2_000, run: publishReading('weather/wind_speed', 14, 8) },
    { intervalMs: 2_000, run: (runIndex) => broker.publish('meters/0041/frame', createMeterFrame(runIndex)) },
    {
      intervalMs: 6_000,
      run: (runIndex) =>
        broker.publish('logs/automation', LOG_LINES[runIndex % LOG_LINES.length], { qos: 1 }),
    },
  ]);
}
