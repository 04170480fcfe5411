import fc from 'fast-check';

const whitespace = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n'), maxLength: 2 });
const stringToken = fc
  .string({ unit: fc.constantFrom(...'a "\\/:,{}[]\nü🌡'), maxLength: 6 })
  .map((text) => JSON.stringify(text));
const wordToken = fc.constantFrom('true', 'false', 'null', '0', '-0', '5.0', '1E+400', '9007199254740993');

function joinElements(openingBracket, elements, closingBracket) {
  const separatedElements = elements.flatMap((tokens, index) => (index === 0 ? tokens : [',', ...tokens]));
  return [openingBracket, ...separatedElements, closingBracket];
}

const { valueTokens } = fc.letrec((tie) => ({
  valueTokens: fc.oneof(
    { maxDepth: 4 },
    fc.tuple(fc.oneof(stringToken, wordToken)),
    fc.array(tie('valueTokens'), { maxLength: 4 }).map((items) => joinElements('[', items, ']')),
    fc.array(tie('memberTokens'), { maxLength: 4 }).map((members) => joinElements('{', members, '}')),
  ),
  memberTokens: fc.tuple(stringToken, tie('valueTokens')).map(([key, tokens]) => [key, ':', ...tokens]),
}));

/** Generates valid JSON `text` with arbitrary whitespace, and the `tokens` that it consists of. */
export const jsonTextArbitrary = fc
  .tuple(valueTokens, fc.array(whitespace, { minLength: 1 }))
  .map(([tokens, gaps]) => ({
    tokens,
    text: gaps[0] + tokens.map((token, index) => token + gaps[index % gaps.length]).join(''),
  }));
