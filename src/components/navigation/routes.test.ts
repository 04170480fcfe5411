import { decodeTextParam, encodeTextParam } from './routes';

describe.each(['', 'a/b', 'a%2Fb', '?x=1&y', '..', '🌡️/ü', 'a/b ', '__proto__', '>>>???'])(
  'the text %j',
  (text) => {
    test('survives a route parameter', () => {
      expect(decodeTextParam(encodeTextParam(text))).toBe(text);
    });

    test('needs no percent-encoding', () => {
      expect(encodeTextParam(text)).toMatch(/^[\w-]+$/);
    });
  },
);
