import { parseBrokerAddress } from './parseBrokerAddress';

const HOST = 'broker.example';

test.each([
  [' wss://broker.example:8084/ws ', { host: HOST, port: '8084', transport: 'ws', tls: true, wsPath: '/ws' }],
  ['ws://broker.example', { host: HOST, transport: 'ws', tls: false }],
  ['ws://broker.example/', { host: HOST, transport: 'ws', tls: false, wsPath: '/' }],
  ['wss://broker.example?a=b', { host: HOST, transport: 'ws', tls: true, wsPath: '/?a=b' }],
  ['wss://broker.example/mqtt?u=a@b', { host: HOST, transport: 'ws', tls: true, wsPath: '/mqtt?u=a@b' }],
  ['mqtt://broker.example/', { host: HOST, transport: 'tcp', tls: false }],
  ['MQTTS://broker.example:8884', { host: HOST, port: '8884', transport: 'tcp', tls: true }],
  ['ssl://broker.example:8883', { host: HOST, port: '8883', transport: 'tcp', tls: true }],
  ['broker.example', { host: HOST }],
  ['broker.example/', { host: HOST }],
  ['broker.example:1884\n', { host: HOST, port: '1884' }],
  ['broker.example:8884/mqtt', { host: HOST, port: '8884', transport: 'ws', wsPath: '/mqtt' }],
])('splits %j into host, port, transport, TLS and path', (text, expected) => {
  expect(parseBrokerAddress(text)).toEqual(expected);
});

test.each([
  ['2001:db8::7', { host: '2001:db8::7' }],
  ['2001:db8::7:1883', { host: '2001:db8::7:1883' }],
  ['[2001:db8::7]', { host: '2001:db8::7' }],
  ['[::1]:1884', { host: '::1', port: '1884' }],
  ['mqtt://[fe80::1%25en0]', { host: 'fe80::1%en0', transport: 'tcp', tls: false }],
])('reads the IPv6 address in %s', (text, expected) => {
  expect(parseBrokerAddress(text)).toEqual(expected);
});

test.each([
  ['operator@broker.example', { username: 'operator' }],
  ['operator:s3cret@broker.example', { username: 'operator', password: 's3cret' }],
  ['vhost%3Aoperator:a%2Fb@broker.example', { username: 'vhost:operator', password: 'a/b' }],
  ['operator:p@ss:w#rd?@broker.example', { username: 'operator', password: 'p@ss:w#rd?' }],
  ['operator:100%@broker.example', { username: 'operator', password: '100%' }],
])('reads the login in %s', (text, expected) => {
  expect(parseBrokerAddress(text)).toEqual({ host: HOST, ...expected });
});

test.each(['', 'mqtt://', 'ftp://broker.example', 'broker.example:', 'broker.example:port', '[::1'])(
  'returns undefined for %j',
  (text) => {
    expect(parseBrokerAddress(text)).toBeUndefined();
  },
);
