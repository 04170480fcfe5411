import fc from 'fast-check';

import { parseJson } from '../payloads/parseJson';
import type { JsonVocabulary } from './jsonVocabulary';
import { suggestJson } from './suggestJson';

const CURSOR = '▏';

function parseMessages(texts: string[]) {
  return texts.map((text) => parseJson(text).root!);
}

function createVocabulary(texts: string[], overrides: Partial<JsonVocabulary> = {}): JsonVocabulary {
  return { topicMessages: parseMessages(texts), declaredKeys: [], stateMessages: [], ...overrides };
}

const LAMP = createVocabulary([
  '{"state":"ON","brightness":184,"color":{"x":0.3,"y":0.4}}',
  '{"state":"OFF","scenes":[{"id":1},{"id":2,"name":"Read"}],"groups":[4,7]}',
  '{"state":"OFF"}',
]);

function suggestAtCursor(markedText: string, vocabulary = LAMP) {
  return suggestJson(markedText.replace(CURSOR, ''), markedText.indexOf(CURSOR), vocabulary);
}

function getLabels(markedText: string, vocabulary = LAMP) {
  return suggestAtCursor(markedText, vocabulary).map(({ label }) => label);
}

test.each([
  ['{▏', ['"state"', '"brightness"', '"color"', '"scenes"', '"groups"']],
  ['{"color":{▏}}', ['"x"', '"y"']],
  ['{"scenes":[{▏', ['"id"', '"name"']],
])('suggests the union of the keys at the path of %s', (markedText, expectedLabels) => {
  expect(getLabels(markedText)).toEqual(expectedLabels);
});

test('omits the keys that the object has before and after the cursor', () => {
  expect(getLabels('{"state":"ON",▏"color":{"groups":1},"scenes":[]}')).toEqual(['"brightness"', '"groups"']);
});

test('suggests the 10 most frequent values, most frequent first', () => {
  const texts = Array.from({ length: 12 }, (_, value) => Array(value + 1).fill(`{"v":${value}}`)).flat();

  expect(getLabels('{"v":▏}', createVocabulary(texts)).join()).toBe('11,10,9,8,7,6,5,4,3,2');
});

test.each(['9007199254740993', '5.0'])('keeps the digits of %s', (digits) => {
  expect(getLabels('{"v":▏}', createVocabulary([`{"v":${digits}}`]))).toEqual([digits]);
});

test("ranks the topic's messages, then declared keys, then the state topic's messages", () => {
  const vocabulary = createVocabulary(['{"transition":2}'], {
    declaredKeys: [{ path: ['color', 'x'], values: [] }],
    stateMessages: parseMessages(['{"linkquality":90}']),
  });

  expect(getLabels('▏', vocabulary)).toEqual(['"transition"', '"color"', '"linkquality"']);
});

test('suggests every declared value although no message holds one', () => {
  const values = Array.from({ length: 15 }, (_, index) => `"effect${index}"`);
  const vocabulary = createVocabulary([], { declaredKeys: [{ path: ['effect'], values }] });

  expect(getLabels('{"effect":▏}', vocabulary)).toEqual(values);
});

test.each(['{"state" "ON",▏', '{"state":"ON"}▏', '{"state":▏"ON"}'])(
  'suggests nothing in %s',
  (markedText) => {
    expect(getLabels(markedText)).toEqual([]);
  },
);

test.each([
  ['▏', '"state"', '{"state":▏}'],
  ['{"state":▏', '"ON"', '{"state":"ON"▏}'],
  ['{"state"▏}', '"ON"', '{"state":"ON"▏}'],
  ['{"state":"ON"▏}', '"brightness"', '{"state":"ON","brightness":▏}'],
  ['{"brightness":1▏}', '184', '{"brightness":184▏}'],
  ['{"brightness":1▏}', '"state"', '{"brightness":1,"state":▏}'],
  ['{BRI▏', '"brightness"', '{"brightness":▏}'],
  ['{"br▏}', '"brightness"', '{"brightness":▏}'],
  ['{"s▏x":1}', '"state"', '{"state"▏:1}'],
  ['{"state":"O▏N","a":1}', '"OFF"', '{"state":"OFF"▏,"a":1}'],
  ['{"state":"O▏,"a":1}', '"OFF"', '{"state":"OFF"▏,"a":1}'],
  ['{▏"state":"ON"}', '"brightness"', '{"brightness":▏,"state":"ON"}'],
  ['{"color":▏}', '"x"', '{"color":{"x":▏}}'],
  ['{"color":{"x":1▏}}', '}', '{"color":{"x":1}▏}'],
  ['{"groups":▏}', '[', '{"groups":[▏]}'],
  ['{"groups":[4▏]}', '7', '{"groups":[4,7▏]}'],
  ['{"scenes":[▏}', '"id"', '{"scenes":[{"id":▏}]}'],
  ['{"state":"ON"▏', '}', '{"state":"ON"}▏'],
  ['{\n  "state": "ON"▏\n}', '"color"', '{\n  "state": "ON",\n  "color": ▏\n}'],
  ['{\n  "color": ▏\n}', '"x"', '{\n  "color": {\n    "x": ▏\n  }\n}'],
])('in %j, accepting %s gives %j', (markedText, label, expectedText) => {
  const { textBefore, textAfter } = suggestAtCursor(markedText).find((other) => other.label === label)!;

  expect(textBefore + CURSOR + textAfter).toBe(expectedText);
});

describe('with generated messages', () => {
  const keyArbitrary = fc.constantFrom('a', 'ab', 'b', '', 'é"', '\\', ':', '}');
  const { document } = fc.letrec((getArbitrary) => ({
    document: fc.oneof(
      { maxDepth: 3 },
      fc.oneof(keyArbitrary, fc.integer({ min: -20, max: 200 }), fc.constantFrom(true, false, null, 1.5e21)),
      fc.array(getArbitrary('document'), { maxLength: 3 }),
      fc.dictionary(keyArbitrary, getArbitrary('document'), { maxKeys: 4 }),
    ),
  }));

  /** `JSON.parse` is the oracle. It reports the text's end only if all that precedes it is valid. */
  function isJsonPrefix(text: string) {
    try {
      JSON.parse(text);
      return true;
    } catch (error) {
      const { message } = error as Error;
      return (
        message.includes('end of JSON input') || Number(/position (\d+)/.exec(message)?.[1]) === text.length
      );
    }
  }

  test('accepting any suggestion leaves text that is, or can be completed to, valid JSON', () => {
    let suggestionCount = 0;
    const property = fc.property(
      fc.array(document),
      document,
      fc.nat(2),
      fc.nat(),
      (others, value, indent, cut) => {
        const fullText = JSON.stringify(value, null, indent);
        const vocabulary = createVocabulary([fullText, ...others.map((other) => JSON.stringify(other))]);

        for (let offset = 0; offset <= fullText.length; offset += 1) {
          const randomEnd = offset + (cut % (fullText.length - offset + 1));
          for (const text of [fullText, fullText.slice(0, offset), fullText.slice(0, randomEnd)]) {
            for (const { textBefore, textAfter } of suggestJson(text, offset, vocabulary)) {
              suggestionCount += 1;
              // A suggested key leaves the cursor where its value goes.
              if (!['', '0'].some((typedValue) => isJsonPrefix(textBefore + typedValue + textAfter))) {
                throw new Error(`${text} at offset ${offset} gives ${textBefore}${CURSOR}${textAfter}`);
              }
            }
          }
        }
      },
    );

    fc.assert(property, { seed: 5, numRuns: 300 });
    expect(suggestionCount).toBeGreaterThan(10_000);
  });
});
