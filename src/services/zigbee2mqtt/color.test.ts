import { convertMiredToKelvin, createColorValue, parseColor } from './color';

const XY_CONTROL = { colorSpace: 'xy' };

test.each([
  ['red', 0, 100, 0.64, 0.33],
  ['green', 120, 100, 0.3, 0.6],
  ['blue', 240, 100, 0.15, 0.06],
  ['white', 0, 0, 0.3127, 0.329],
])('sends %s as the sRGB standard’s chromaticity', (_name, hue, saturation, x, y) => {
  expect(createColorValue(XY_CONTROL, { hue, saturation })).toEqual({
    x: expect.closeTo(x, 3),
    y: expect.closeTo(y, 3),
  });
});

test.each([30, 95, 180, 280, 345])('reads back the hue %i after converting it to x and y', (hue) => {
  const color = { hue, saturation: 70 };

  expect(parseColor(XY_CONTROL, createColorValue(XY_CONTROL, color))).toEqual(color);
});

test('clips a chromaticity outside the sRGB gamut', () => {
  expect(parseColor(XY_CONTROL, { x: 0.7, y: 0.3 })).toEqual({ hue: 0, saturation: 100 });
});

test.each([undefined, null, {}, { x: 0.3 }])('reads %j as an unknown color', (value) => {
  expect(parseColor(XY_CONTROL, value)).toBeUndefined();
});

test('converts 370 mireds to 2700 K', () => {
  expect(convertMiredToKelvin(370)).toBe(2_700);
});
