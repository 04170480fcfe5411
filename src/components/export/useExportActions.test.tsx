import { screen } from 'expo-router/testing-library';

import { openMessageDetails } from '../../../dev/testing/openMessageDetails';
import { pressButton } from '../../../dev/testing/userActions';

async function openMenu(...contents) {
  const { app } = await openMessageDetails(contents);
  await pressButton('Message menu');
  return app;
}

test('shares the payload that is shown', async () => {
  const { device } = await openMenu('OFF', 'ON');

  await pressButton('Export payload');

  expect(device.sharedFiles.map(({ bytes }) => bytes.toString())).toEqual(['ON']);
});

test('shares the history in the chosen format', async () => {
  const { device } = await openMenu('OFF', 'ON');

  await pressButton('Export history');
  await pressButton(/^CSV/);

  expect(device.sharedFiles[0].bytes.toString()).toMatch(/,OFF\r\n.*,ON\r\n$/);
});

test('offers no payload export for an empty message', async () => {
  await openMenu('');

  expect(screen.queryByRole('button', { name: 'Export payload' })).toBeNull();
});

test('reports a failed export', async () => {
  const { dependencies } = await openMenu('ON');
  jest.spyOn(dependencies.fileExchange, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export payload');

  expect(screen.getByText(/Could not export/)).toBeOnTheScreen();
});
