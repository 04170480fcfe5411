import { Buffer } from 'buffer';

import { createNativeSocketOpener } from './createNativeSocketOpener';

const OPTIONS = { host: 'localhost', port: 1883, timeoutMs: 10_000 };

// The contract suite in tests/interop runs this adapter on the Java core. These are the cases that it cannot cause.
function createNativeModule(overrides) {
  return {
    open: jest.fn(async () => ({ peerCertificates: [], tcpConnectMs: 3 })),
    close: jest.fn(async () => undefined),
    ...overrides,
  };
}

afterEach(() => jest.useRealTimers());

test("passes on iOS's denial of local network access", async () => {
  const open = async () => ({
    errorCode: 'localNetworkDenied',
    errorMessage: 'Denied',
    peerCertificates: [],
  });

  await expect(createNativeSocketOpener(createNativeModule({ open }))(OPTIONS)).rejects.toMatchObject({
    name: 'SocketError',
    code: 'localNetworkDenied',
  });
});

test('releases the native socket after a failed open', async () => {
  const open = jest.fn(async () => ({ errorCode: 'noRoute', peerCertificates: [] }));
  const nativeModule = createNativeModule({ open });

  await createNativeSocketOpener(nativeModule)(OPTIONS).catch(() => undefined);

  expect(nativeModule.close).toHaveBeenCalledWith(open.mock.calls[0][0]);
});

test('times out when name resolution blocks the native side', async () => {
  jest.useFakeTimers();
  const onFailure = jest.fn();
  createNativeSocketOpener(createNativeModule({ open: () => new Promise(() => {}) }))(OPTIONS).catch(
    onFailure,
  );

  await jest.runAllTimersAsync();

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('writes a Buffer as a plain Uint8Array of the same bytes', async () => {
  const write = jest.fn(async () => undefined);
  const socket = await createNativeSocketOpener(createNativeModule({ write }))(OPTIONS);

  await socket.writeChunk(Buffer.from([1, 2, 3, 4]).subarray(1, 3));

  const [, chunk] = write.mock.calls[0];
  expect(chunk.constructor.name).toBe('Uint8Array');
  expect([...chunk]).toEqual([2, 3]);
});

test("reports Expo's own error codes as socketFailed", async () => {
  const write = () => Promise.reject(Object.assign(new Error('Cannot cast'), { code: 'ERR_ARGUMENT_CAST' }));
  const socket = await createNativeSocketOpener(createNativeModule({ write }))(OPTIONS);

  await expect(socket.writeChunk(Uint8Array.of(1))).rejects.toMatchObject({
    code: 'socketFailed',
    message: 'Cannot cast',
  });
});
