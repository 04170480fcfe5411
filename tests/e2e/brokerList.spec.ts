import { expect, setNetworkType, test } from './support/fixtures';

const getCards = (page) => page.getByRole('button', { name: /^Open (Home|Office)$/ });

async function dragPointer(page, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const box = await getCards(page).first().boundingBox();
  const [startX, startY] = [box.x + box.width - 10, box.y + 20];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20; step += 1) {
    await page.mouse.move(startX + (deltaX * step) / 20, startY + (deltaY * step) / 20);
    await page.waitForTimeout(20);
  }
  await page.mouse.up();
}

test.describe('with two brokers', () => {
  test.beforeEach(async ({ addBroker, openApp }) => {
    await addBroker({ name: 'Home' }, { isConnected: false });
    await addBroker({ name: 'Office' }, { isConnected: false });
    await openApp();
  });

  test('reorders them by dragging', async ({ page }) => {
    await dragPointer(page, { deltaY: 130, holdMs: 1_000 });

    await expect(getCards(page)).toHaveText([/Office/, /Home/]);
  });

  test('deletes one by swiping, after a confirmation', async ({ page }) => {
    await dragPointer(page, { deltaX: -250 });

    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(getCards(page)).toHaveText([/Office/]);
  });

  test('says "No network" when connecting offline', async ({ page }) => {
    await expect(getCards(page)).toHaveCount(2);
    await setNetworkType(page, 'none');

    await page.getByRole('switch', { name: 'Connect Home' }).click();

    await expect(page.getByText(/No network/).first()).toBeVisible();
  });
});

test('imports on a fresh install what another one exported', async ({ page, addBroker, openApp }) => {
  await addBroker({ name: 'Office' }, { password: 'exported-password', isConnected: false });
  await openApp('/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export brokers' }).click();
  const filePath = await (await download).path();
  await page.evaluate(() => localStorage.setItem('test/item/brokers', '{"version":1,"data":[]}'));
  await openApp();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import from a file' }).click();
  await (await fileChooser).setFiles(filePath);
  await expect(page.getByText('Needs its password')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Import', exact: true }).click();

  await expect(getCards(page)).toHaveText([/Office/]);
});

test('leads from an unknown address back to the brokers', async ({ page, openApp }) => {
  await openApp('/no/such/screen');

  await page.getByRole('button', { name: 'Show brokers' }).click();

  await expect(page.getByText('Add your first broker')).toBeVisible();
});
