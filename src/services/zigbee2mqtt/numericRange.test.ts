import { getSliderRange, parseNumericInput, snapToStep } from './numericRange';

const CALIBRATION = { min: -2.5, max: 2.5, step: 0.1 };

test.each([
  [0.30000001192092896, 0.3],
  [0.04, 0],
  [7, 2.5],
])('snaps %d to %d', (value, expectedValue) => {
  expect(snapToStep(CALIBRATION, value)).toBe(expectedValue);
});

test.each([{ step: 1 }, { min: 0, step: 1 }, { min: 0, max: 43_200, step: 1 }])(
  'offers no slider for %j',
  (control) => {
    expect(getSliderRange(control)).toBeUndefined();
  },
);

test.each([
  [' 1,5 ', 1.5],
  ['-2.5', -2.5],
  ['3', undefined],
  ['', undefined],
  ['0x1', undefined],
  ['01', undefined],
])('parses the typed number %j as %s', (text, expectedValue) => {
  expect(parseNumericInput(CALIBRATION, text)).toBe(expectedValue);
});
