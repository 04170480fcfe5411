import { deleteHex, getAsciiPreview, insertHex, regroupHex } from './hexEditing';

test('groups digits into uppercase pairs as they are typed', () => {
  expect(regroupHex('abc', '')).toEqual({ text: 'AB C', cursorOffset: 4 });
});

test.each(['0xAB, 0xCD', 'AB:CD', 'ab\r\ncd\n'])('takes the pasted %j', (pastedText) => {
  expect(regroupHex(pastedText, '').text).toBe('AB CD');
});

test.each(['AB CG', '0xA, 0xB'])('leaves the invalid %j as it is', (text) => {
  expect(regroupHex(text, '').text).toBe(text);
});

test('keeps the cursor after a digit inserted in the middle', () => {
  expect(insertHex('AB CD', { start: 2, end: 2 }, '1')).toEqual({ text: 'AB 1C D', cursorOffset: 4 });
});

test('deletes the digit before a space', () => {
  expect(deleteHex('AB CD', { start: 3, end: 3 })).toEqual({ text: 'AC D', cursorOffset: 1 });
});

test('deletes only the selection when there is one', () => {
  expect(deleteHex('AB CD EF', { start: 3, end: 5 }).text).toBe('AB EF');
});

test('previews the complete pairs as ASCII, with a dot for an unprintable byte', () => {
  expect(getAsciiPreview('48 69 00 FF 4')).toBe('Hi..');
});
