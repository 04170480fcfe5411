import { expect, readClipboard } from './support/fixtures';
import { getPayloadContent, searchPayload, test } from './support/topicDetails';

function createDeviceList(deviceCount: number) {
  return JSON.stringify(Array.from({ length: deviceCount }, (_, id) => ({ id, name: `device-${id}-end` })));
}

test('acceptance check 6: Binary payload', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('frame', Uint8Array.of(0x00, 0xff, 0x10));

  await page.getByRole('button', { name: /^frame/ }).click();
  await expect(page.getByRole('radio', { name: 'Hex' })).toBeChecked();
  await expect(getPayloadContent(page)).toContainText('00 FF 10');

  await searchPayload(page, '0xff10');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
});

test('a long press copies a JSON value with its exact digits', async ({ page, openPayload }) => {
  await openPayload('frame', '{"id":9007199254740993,"v":5.0}');

  await getPayloadContent(page).getByText('9007199254740993').click({ delay: 800 });

  await expect.poll(() => readClipboard(page)).toBe('9007199254740993');
});

for (const view of ['JSON', 'Text', 'Hex']) {
  test(`search scrolls to a distant match in the ${view} view`, async ({ page, openPayload }) => {
    await openPayload('frame', createDeviceList(5_000).replace('device-4321', 'device-Q'));
    await page.getByRole('radio', { name: view }).click();

    await searchPayload(page, 'Q');

    await expect(getPayloadContent(page).getByText('Q', { exact: true })).toBeInViewport();
  });
}

test('a query opens a payload over 1 MB at its match past the first 64 KB', async ({ page, openPayload }) => {
  await openPayload('frame', createDeviceList(40_000), 'device-39999');

  await expect(getPayloadContent(page).getByText('device-39999', { exact: true })).toBeInViewport();
});

test('one very long line draws only the rows near the viewport', async ({ page, openPayload }) => {
  await openPayload('frame', 'x'.repeat(1_000_000));
  await expect(getPayloadContent(page)).toContainText('xxxx');

  expect((await getPayloadContent(page).textContent()).length).toBeLessThan(20_000);
});

test('the end of a 10 MB binary payload can be reached', async ({ page, openPayload }) => {
  const payload = new Uint8Array(10 * 1024 * 1024);
  payload.set([0xca, 0xfe], payload.length - 2);
  await openPayload('frame', payload);

  await searchPayload(page, '0xcafe');

  await expect(getPayloadContent(page).getByText('FE', { exact: true })).toBeInViewport();
});

test('the History tab keeps the newest message in view', async ({ page, broker, openPayload }) => {
  await openPayload('frame', 'reading 0');
  await page.getByRole('tab', { name: 'History' }).click();

  for (let index = 1; index <= 30; index += 1) {
    await broker.publish('frame', `reading ${index}`);
    await expect(page.getByText(`Latest of ${index + 1}`)).toBeVisible();
  }

  await expect(page.getByRole('button', { name: /reading 30/ })).toBeInViewport();
});

test('"Publish to this topic" opens Publish with the topic', async ({ page, openPayload }) => {
  await openPayload('frame', 'ON');

  await page.getByRole('button', { name: 'Publish to this topic' }).click();

  await expect(page.getByRole('textbox', { name: 'Topic' })).toHaveValue('frame');
});
