import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { encodePayload } from 'sparkplug-payload/lib/sparkplugbpayload';

const encodeMetric = (metric) => encodePayload({ metrics: [{ name: 'm', ...metric }] });
const describeMetric = (fieldsJson) => `{"metrics":{"m":{${fieldsJson}}}}`;

/** sparkplug-payload predates the array types of Sparkplug 3.0. */
function encodeArrayMetric(dataType, valueHex) {
  return new BinaryWriter()
    .tag(2, WireType.LengthDelimited)
    .fork()
    .tag(1, WireType.LengthDelimited)
    .string('m')
    .tag(4, WireType.Varint)
    .uint32(dataType)
    .tag(16, WireType.LengthDelimited)
    .bytes(Buffer.from(valueHex, 'hex'))
    .join()
    .finish();
}

const SCALAR_METRICS = [
  ['Int8', -5, '-5'],
  ['Int16', -300, '-300'],
  ['Int32', -70_000, '-70000'],
  ['Int64', { low: 1, high: -0x8000_0000, unsigned: false }, '-9223372036854775807'],
  ['UInt32', 4_000_000_000, '4000000000'],
  ['UInt64', { low: -1, high: -1, unsigned: true }, '18446744073709551615'],
  ['Float', 21.4, '21.4'],
  ['Double', 0.1, '0.1'],
  ['Boolean', false, 'false'],
  ['String', 'Grüße', '"Grüße"'],
  ['DateTime', 1_700_000_000_123, '"2023-11-14T22:13:20.123Z"'],
  ['Bytes', Buffer.from([0, 255]), '"0x00FF"'],
] as const;

const ARRAY_METRICS = [
  ['Int16Array', 23, 'd08a3075', '[-30000,30000]'],
  ['FloatArray', 30, 'a4709d3f', '[1.23]'],
  ['BooleanArray', 32, '03000000a0', '[true,false,true]'],
  ['StringArray', 33, '414243006869' + '00', '["ABC","hi"]'],
] as const;

/** Each entry is a name, a payload and the JSON that it decodes to. */
export const SPARKPLUG_EXAMPLES: [string, Uint8Array, string][] = [
  ...SCALAR_METRICS.map(([type, value, valueJson]) => [
    `a ${type} metric`,
    encodeMetric({ type, value }),
    describeMetric(`"value":${valueJson},"type":"${type}"`),
  ]),
  ...ARRAY_METRICS.map(([type, dataType, valueHex, valueJson]) => [
    `a ${type} metric`,
    encodeArrayMetric(dataType, valueHex),
    describeMetric(`"value":${valueJson},"type":"${type}"`),
  ]),
  [
    'a null metric',
    encodeMetric({ type: 'Int32', value: null }),
    describeMetric('"value":null,"type":"Int32"'),
  ],
  [
    'a metric with only an alias',
    encodePayload({ timestamp: 0, seq: 7, metrics: [{ alias: 3, type: 'Int32', value: 1 }] }),
    '{"timestamp":"1970-01-01T00:00:00.000Z","metrics":{"alias 3":{"value":1,"type":"Int32"}},"seq":7}',
  ],
  [
    'properties and metadata',
    encodeMetric({
      type: 'Int32',
      value: 1,
      metadata: { description: 'Pump' },
      properties: { engUnit: { type: 'String', value: 'rpm' } },
    }),
    describeMetric(
      '"value":1,"type":"Int32","metadata":{"description":"Pump"},"properties":{"engUnit":"rpm"}',
    ),
  ],
  [
    'a data set',
    encodeMetric({
      type: 'DataSet',
      value: { numOfColumns: 2, columns: ['a', 'b'], types: ['Int32', 'String'], rows: [[-1, 'x']] },
    }),
    describeMetric(
      '"value":{"columns":["a","b"],"types":["Int32","String"],"rows":[[-1,"x"]]},"type":"DataSet"',
    ),
  ],
  [
    'a template',
    encodeMetric({
      type: 'Template',
      value: {
        templateRef: 'Motor',
        parameters: [{ name: 'p', type: 'Boolean', value: true }],
        metrics: [{ name: 'rpm', type: 'Int32', value: 9 }],
      },
    }),
    describeMetric(
      '"value":{"templateRef":"Motor","parameters":{"p":true},"metrics":{"rpm":{"value":9,"type":"Int32"}}},"type":"Template"',
    ),
  ],
];
