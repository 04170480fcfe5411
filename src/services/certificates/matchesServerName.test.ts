import { readFixtureDer } from '../../../dev/testing/importFixtures';
import { matchesServerName } from './matchesServerName';
import { parseCertificate } from './parseCertificate';

function matchesFixture(fixtureName, serverName) {
  return matchesServerName(parseCertificate(readFixtureDer(fixtureName)), serverName);
}

test.each([
  'edge.plant.example',
  'EDGE.Plant.example.',
  'two.line.plant.example',
  '192.0.2.7',
  '2001:db8::7',
  '2001:DB8:0:0:0:0:0:7',
  '2001:db8::7%en0',
])('accepts %s, which subjectAltName covers', (serverName) => {
  expect(matchesFixture('server.pem', serverName)).toBe(true);
});

test.each([
  '',
  'plant.example',
  'edge.plant.example.evil.example',
  'line.plant.example',
  '.line.plant.example',
  'a.b.line.plant.example',
  '192.0.2.8',
  '2001:db8::8',
])('refuses "%s", which subjectAltName does not cover', (serverName) => {
  expect(matchesFixture('server.pem', serverName)).toBe(false);
});

test.each([
  ['server-common-name.pem', 'edge.plant.example'],
  ['server-common-name-ip.pem', '192.0.2.7'],
])('uses the common name of %s, which has no subjectAltName', (fixtureName, serverName) => {
  expect(matchesFixture(fixtureName, serverName)).toBe(true);
});

test('ignores the common name when there is a subjectAltName', () => {
  expect(matchesFixture('server-other-name.pem', 'edge.plant.example')).toBe(false);
});

test.each([
  ['*', 'broker'],
  ['*.example', 'broker.example'],
  ['b*.plant.example', 'broker.plant.example'],
  ['edge.*.example', 'edge.plant.example'],
  ['*.0.2.7', '192.0.2.7'],
])('does not expand the wildcard in %s to %s', (pattern, serverName) => {
  expect(matchesServerName({ dnsNames: [pattern], ipAddresses: [] }, serverName)).toBe(false);
});
