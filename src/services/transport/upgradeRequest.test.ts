import { encodeUpgradeRequest } from './upgradeRequest';

function getRequestLines({ path = '/mqtt', ...options }) {
  const request = encodeUpgradeRequest(
    { host: 'broker.test', port: 8083, timeoutMs: 1, ...options },
    path,
    'key',
  );
  return Buffer.from(request).toString().split('\r\n');
}

test.each([
  ['/mqtt?X-Amz-Credential=a%2Fb&token=c', '/mqtt?X-Amz-Credential=a%2Fb&token=c'],
  ['/a b#c', '/a%20b%23c'],
  ['/grüße/😀', '/gr%C3%BC%C3%9Fe/%F0%9F%98%80'],
  ['/\ud800', '/%EF%BF%BD'],
  ['/a\r\nCookie: b', '/a%0D%0ACookie:%20b'],
])('sends the path %j as %s', (path, expected) => {
  expect(getRequestLines({ path })[0]).toBe(`GET ${expected} HTTP/1.1`);
});

test.each([
  ['a name with its port', {}, 'broker.test:8083'],
  ['no port 80', { port: 80 }, 'broker.test'],
  ['no port 443 under TLS', { port: 443, tls: { serverName: 'broker.test' } }, 'broker.test'],
  ['the SNI override', { host: '127.0.0.1', tls: { serverName: 'other.test' } }, 'other.test:8083'],
  ['an IPv6 address in brackets', { host: '::1' }, '[::1]:8083'],
  ['no IPv6 zone', { host: 'fe80::1%en0' }, '[fe80::1]:8083'],
  ['no line break', { host: 'a\r\nb' }, 'a%0D%0Ab:8083'],
])('the Host header has %s', (_title, options, expected) => {
  expect(getRequestLines(options)[1]).toBe(`Host: ${expected}`);
});
