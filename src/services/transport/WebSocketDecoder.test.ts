import fc from 'fast-check';

import { splitBytes } from '../../../dev/testing/byteStreams';
import { createServerFrame } from '../../../dev/testing/webSocketFixtures';
import { WebSocketDecoder } from './WebSocketDecoder';

const FUZZ_OPTIONS = { seed: 6455, numRuns: 2000 };
const [BINARY, FIRST_FRAGMENT, FRAGMENT, LAST_FRAGMENT] = [0x82, 0x02, 0x00, 0x80];
const [TEXT, CLOSE, PING, PONG] = [0x81, 0x88, 0x89, 0x8a];

function decodeChunks(chunks) {
  const decoder = new WebSocketDecoder();
  const results = [];
  for (const chunk of chunks) {
    results.push(decoder.decodeChunk(chunk));
    if (results.at(-1).end) break;
  }
  return { payload: Buffer.concat(results.map(({ payload }) => payload)), end: results.at(-1)?.end };
}

function decodeFrames(...frames) {
  return new WebSocketDecoder().decodeChunk(Buffer.concat(frames));
}

const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 });

/** Valid messages in any number of fragments, with control frames between the fragments. */
const streamArbitrary = fc
  .array(
    fc.record({
      payload: fc.uint8Array({ maxLength: 300, size: 'max' }),
      isFinal: fc.boolean(),
      controlFrames: fc.array(fc.tuple(fc.constantFrom(PING, PONG), fc.uint8Array({ maxLength: 125 })), {
        maxLength: 2,
      }),
    }),
    { minLength: 1 },
  )
  .map((fragments) => ({
    payload: Buffer.concat(fragments.map(({ payload }) => payload)),
    bytes: Buffer.concat(
      fragments.flatMap(({ payload, isFinal, controlFrames }, index) => {
        const opcode = index === 0 || fragments[index - 1].isFinal ? FIRST_FRAGMENT : FRAGMENT;
        return [
          createServerFrame(opcode | (isFinal ? LAST_FRAGMENT : 0), payload),
          ...controlFrames.map(([firstByte, content]) => createServerFrame(firstByte, content)),
        ];
      }),
    ),
  }));

test("joins the payloads of a chunk's frames", () => {
  const { payload } = decodeFrames(createServerFrame(BINARY, 'one'), createServerFrame(BINARY, 'two'));

  expect(Buffer.from(payload).toString()).toBe('onetwo');
});

test.each([0, 125, 126, 65_535, 65_536])(
  'decodes a frame of %i bytes that arrives byte by byte',
  (length) => {
    const content = Buffer.alloc(length, 'abc');

    const { payload } = decodeChunks(splitBytes(createServerFrame(BINARY, content), [1]));

    expect(payload.equals(content)).toBe(true);
  },
);

test('passes on the start of a terabyte frame without allocating its length', () => {
  const { payload } = decodeFrames(Buffer.of(BINARY, 127, 0, 0, 1, 0, 0, 0, 0, 0), Buffer.from('start'));

  expect([Buffer.from(payload).toString(), payload.buffer.byteLength]).toEqual(['start', 15]);
});

test('reports the last Ping of a chunk', () => {
  const { pingPayload } = decodeFrames(createServerFrame(PING, 'a'), createServerFrame(PING, 'b'));

  expect(Buffer.from(pingPayload).toString()).toBe('b');
});

test('ends at a Close frame, after the payload before it', () => {
  const frames = [
    createServerFrame(BINARY, 'before'),
    createServerFrame(CLOSE),
    createServerFrame(BINARY, 'after'),
  ];

  expect(decodeChunks([Buffer.concat(frames)])).toEqual({ payload: Buffer.from('before'), end: 'closed' });
});

test.each([
  ['a text frame', [createServerFrame(TEXT, 'a')]],
  ['a masked frame', [Buffer.of(BINARY, 0x81, 0, 0, 0, 0, 1)]],
  ['a reserved bit', [createServerFrame(BINARY | 0x40, 'a')]],
  ['a reserved opcode', [createServerFrame(0x8b)]],
  ['a continuation without a message', [createServerFrame(LAST_FRAGMENT, 'a')]],
  ['a message inside a message', [createServerFrame(FIRST_FRAGMENT, 'a'), createServerFrame(BINARY, 'b')]],
  ['a fragmented Ping', [createServerFrame(PING & 0x0f)]],
  ['a Ping of 126 bytes', [createServerFrame(PING, Buffer.alloc(126))]],
  ['a length with its top bit set', [Buffer.of(BINARY, 127, 0x80, 0, 0, 0, 0, 0, 0, 0)]],
])('reports %s as a protocol error', (_title, frames) => {
  expect(decodeFrames(...frames).end).toMatchObject({ code: 'webSocketProtocolError' });
});

test('decodes any valid stream at any chunk boundaries', () => {
  fc.assert(
    fc.property(streamArbitrary, chunkLengthsArbitrary, ({ bytes, payload }, chunkLengths) => {
      const result = decodeChunks(splitBytes(bytes, chunkLengths));

      expect([result.payload.toString('hex'), result.end]).toEqual([payload.toString('hex'), undefined]);
    }),
    FUZZ_OPTIONS,
  );
});

describe('on corrupted or random bytes', () => {
  const corruptedStreamArbitrary = fc
    .tuple(streamArbitrary, fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, size: 'medium' }))
    .map(([stream, edits]) => {
      const bytes = Buffer.from(stream.bytes);
      for (const [index, value] of edits) bytes[index % bytes.length] = value;
      return bytes;
    });
  const bytesArbitrary = fc.oneof(corruptedStreamArbitrary, fc.uint8Array({ minLength: 1, size: 'medium' }));

  test('gives a result or a typed error that does not depend on chunk boundaries', () => {
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, (bytes, chunkLengths) => {
        const whole = decodeChunks([bytes]);
        const split = decodeChunks(splitBytes(bytes, chunkLengths));

        expect([undefined, 'closed', 'webSocketProtocolError']).toContain(whole.end?.code ?? whole.end);
        expect([split.payload.toString('hex'), split.end]).toEqual([
          whole.payload.toString('hex'),
          whole.end,
        ]);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('allocates no more than a chunk and one incomplete control frame', () => {
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, (bytes, chunkLengths) => {
        const decoder = new WebSocketDecoder();
        for (const chunk of splitBytes(bytes, chunkLengths)) {
          const { payload, end } = decoder.decodeChunk(chunk);
          expect(payload.buffer.byteLength).toBeLessThanOrEqual(chunk.length + 126);
          if (end) break;
        }
      }),
      { ...FUZZ_OPTIONS, numRuns: 500 },
    );
  });
});
