import { fireEvent, screen } from 'expo-router/testing-library';

import { openMessageDetails } from '../../../dev/testing/openMessageDetails';
import { pressButton } from '../../../dev/testing/userActions';

const openChart = (...contents) => openMessageDetails(contents, { tab: 'chart' });
const getChartLabels = () => screen.getAllByRole('adjustable').map(({ props }) => props['aria-label']);

test('shows the latest value with its unit, and the extremes', async () => {
  await openChart('20.0 °C', '22.5 °C', '21.0 °C');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/min 20.0 · max 22.5 ?21.0 °C/);
});

test('counts the changes of a switch', async () => {
  await openChart('ON', 'ON', 'OFF', 'ON');

  expect(screen.getByText('2 changes')).toBeVisible();
});

test('expands the first two values that vary', async () => {
  await openChart('{"a":1,"b":1,"c":1,"d":1}', '{"a":1,"b":2,"c":2,"d":2}');

  expect(getChartLabels()).toEqual(['Chart of b', 'Chart of c']);
});

test('expands a value on a press', async () => {
  await openChart('{"a":1,"b":1,"c":1}');

  await pressButton(/^c/);

  expect(getChartLabels()).toContain('Chart of c');
});

test('keeps the order of the charts when another value starts to vary', async () => {
  const { deliverMessage } = await openChart('{"a":1,"b":1}');

  await deliverMessage('{"b":2,"a":1}');

  expect(getChartLabels()).toEqual(['Chart of a', 'Chart of b']);
});

test('lets a screen reader step to an earlier value', async () => {
  const { deliverMessage } = await openChart('1');
  await deliverMessage('2');

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^1 at / });
});

test('says when large messages are left out', async () => {
  await openChart(`1${' '.repeat(100_000)}`, '2');

  expect(screen.getByText(/From 1 of 2 messages/)).toBeVisible();
});
