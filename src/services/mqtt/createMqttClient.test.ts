import {
  catchFailure,
  connectScriptedClient,
  createConnack,
  createScriptedClient,
} from '../../../dev/testing/mqtt/scriptedBroker';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('connect', () => {
  test('sends the settings in CONNECT', async () => {
    const { socket } = await createScriptedClient().startConnect({
      clientId: 'test-client',
      username: 'jürgen',
      password: 'pässword',
      keepAliveSec: 15,
      cleanStart: false,
      sessionExpirySec: 3_600,
      will: { topic: 'status', payload: 'offline', qos: 1, retain: true },
    });

    expect(socket.packets[0]).toMatchObject({
      protocolVersion: 5,
      clientId: 'test-client',
      username: 'jürgen',
      password: Buffer.from('pässword'),
      keepalive: 15,
      clean: false,
      properties: { sessionExpiryInterval: 3_600 },
      will: { topic: 'status', payload: Buffer.from('offline'), qos: 1, retain: true },
    });
  });

  test('sends a password without a username after an empty one', async () => {
    const { socket } = await createScriptedClient().startConnect({ mqttVersion: '3.1.1', password: 'token' });

    expect(socket.packets[0]).toMatchObject({ username: '', password: Buffer.from('token') });
  });

  test.each([
    ['3.1.1', 2, 'clientIdRejected'],
    ['3.1.1', 3, 'serverUnavailable'],
    ['3.1.1', 4, 'badCredentials'],
    ['3.1.1', 5, 'notAuthorized'],
    ['5', 0x84, 'unsupportedVersion'],
    ['5', 0x87, 'notAuthorized'],
    ['5', 0x89, 'serverUnavailable'],
    ['5', 0x8a, 'connectRefused'],
  ] as const)('reports the MQTT %s refusal %i as %s', async (mqttVersion, reasonCode, code) => {
    const { socket, outcome } = await createScriptedClient().startConnect({ mqttVersion });

    await socket.sendPackets(createConnack({ reasonCode, returnCode: reasonCode }));

    expect(await outcome).toMatchObject({ code, reasonCode });
  });

  test.each([
    ['a 3.1.1 refusal of MQTT 5', [0x20, 2, 0, 1], 'unsupportedVersion'],
    ['an HTTP response', Buffer.from('HTTP/1.1 400 Bad Request'), 'notMqttPort'],
    ['an empty CONNACK', [0x20, 0], 'malformedPacket'],
    ['a closed socket', null, 'closedBeforeConnack'],
  ])('names the cause when the answer is %s', async (_, bytes, code) => {
    const { socket, outcome } = await createScriptedClient().startConnect();

    await socket.sendBytes(bytes);

    expect(await outcome).toMatchObject({ code });
  });

  test('closes the socket when CONNACK times out', async () => {
    const { socket, outcome } = await createScriptedClient().startConnect({ connectTimeoutSec: 3 });

    await jest.advanceTimersByTimeAsync(3_000);

    expect(await outcome).toMatchObject({ code: 'connackTimeout' });
    expect(socket.isClosed).toBe(true);
  });

  test('resolves with the limits in CONNACK', async () => {
    const { socket, outcome } = await createScriptedClient().startConnect();
    const properties = { maximumPacketSize: 900, maximumQoS: 0, retainAvailable: false, receiveMaximum: 2 };

    await socket.sendPackets(createConnack({ sessionPresent: true, properties }));

    expect(await outcome).toEqual({
      isSessionPresent: true,
      serverLimits: { maximumPacketSize: 900, maximumQos: 0, isRetainAvailable: false, receiveMaximum: 2 },
    });
  });

  test('emits connected before a message in the same chunk as CONNACK', async () => {
    const { client, startConnect } = createScriptedClient();
    const events: string[] = [];
    client.on('state', (state) => events.push(state));
    client.on('message', ({ topic }) => events.push(topic));
    const { socket } = await startConnect();

    await socket.sendPackets(createConnack(), { cmd: 'publish', topic: 'queued' });

    expect(events).toEqual(['connecting', 'connected', 'queued']);
  });
});

describe('disconnect', () => {
  test('cancels a connect that awaits CONNACK', async () => {
    const { client, startConnect } = createScriptedClient();
    const { socket, outcome } = await startConnect();

    await client.disconnect();

    expect(await outcome).toMatchObject({ code: 'aborted' });
    expect(socket.isClosed).toBe(true);
  });

  test('sends DISCONNECT and closes once the broker has', async () => {
    const { client, socket } = await connectScriptedClient();

    void client.disconnect();
    await jest.advanceTimersByTimeAsync(0);
    const wasClosedEarly = socket.isClosed;
    await socket.sendBytes(null);

    expect([socket.packets.at(-1).cmd, wasClosedEarly, socket.isClosed]).toEqual(['disconnect', false, true]);
  });

  test('closes after a second when the broker does not', async () => {
    const { client, socket } = await connectScriptedClient();

    void client.disconnect();
    await jest.advanceTimersByTimeAsync(1_000);

    expect([socket.isClosed, jest.getTimerCount()]).toEqual([true, 0]);
  });

  test('emits no message and no error afterwards', async () => {
    const { client, socket, messages, failures } = await connectScriptedClient();

    void client.disconnect();
    await socket.sendPackets({ cmd: 'publish', topic: 'late' });
    await socket.sendBytes(null);

    expect([messages, failures]).toEqual([[], []]);
  });

  test('makes a request fail with notConnected', async () => {
    const { client } = await connectScriptedClient();

    void client.disconnect();

    expect(await catchFailure(client.subscribe('a', 0))).toMatchObject({ code: 'notConnected' });
  });
});

describe('a lost connection', () => {
  test.each([
    ['a closed socket', null, { code: 'connectionClosed' }],
    ['DISCONNECT 0x8E', [0xe0, 1, 0x8e], { code: 'sessionTakenOver' }],
    ['DISCONNECT 0x8B', [0xe0, 1, 0x8b], { code: 'disconnectedByServer', reasonCode: 0x8b }],
    ['a second CONNACK', [0x20, 3, 0, 0, 0], { code: 'malformedPacket' }],
    ['a reserved packet type', [0x00, 0], { code: 'malformedPacket' }],
    ['a truncated PUBLISH', [0x30, 1, 0], { code: 'malformedPacket' }],
  ])('is reported once for %s', async (_, bytes, expectedFailure) => {
    const { socket, failures } = await connectScriptedClient();

    await socket.sendBytes(bytes);

    expect(failures).toEqual([expect.objectContaining(expectedFailure)]);
  });

  test('leaves no socket or timer behind', async () => {
    const { client, socket } = await connectScriptedClient();
    const requests = [client.subscribe('a', 0), client.ping(500), client.publish('a', Buffer.of(), 1, false)];
    const outcomes = Promise.allSettled(requests);

    await socket.sendBytes(null);
    await outcomes;

    expect([socket.isClosed, jest.getTimerCount()]).toEqual([true, 0]);
  });
});
