import { formatJsonPath } from './formatJsonPath';

test.each([
  [['color', 'x'], 'color.x'],
  [['color.x'], '["color.x"]'],
  [['cells', 2], 'cells[2]'],
  [['cells', '2'], 'cells.2'],
  [['metrics', 'Pump/Flow rate'], 'metrics.Pump/Flow rate'],
  [[''], '[""]'],
])('labels %j as %s', (path, expectedLabel) => {
  expect(formatJsonPath(path)).toBe(expectedLabel);
});
