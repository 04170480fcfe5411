import { expect, getVisibleText, test } from './support/fixtures';

async function searchFor(page, text) {
  await page.getByRole('button', { name: 'Search topics and payloads' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(text);
}

const getResults = (page) => page.getByTestId('search-result').filter({ visible: true });

test('acceptance check 5: Live search', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('home/lamp/1', '{"state":"ON"}');
  await searchFor(page, 'lamp');
  await expect(getResults(page)).toHaveCount(1);

  await broker.publish('home/lamp/2', '{"state":"OFF"}');

  await expect(getResults(page)).toHaveText([/home\/lamp\/1.*"ON"/, /home\/lamp\/2.*"OFF"/]);
});

test('finds a binary payload by a hex query', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('meter/frame', Uint8Array.of(0x00, 0xff, 0x10));
  await broker.publish('meter/other', Uint8Array.of(0x00, 0xff, 0x11));

  await searchFor(page, '0xff10');

  await expect(getResults(page)).toHaveText([/meter\/frame.*00 FF 10/]);
});

test('shows the current payload beside an older match', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('press/status', 'overheated');
  await broker.publish('press/status', 'running');

  await searchFor(page, 'overheat');

  await expect(getResults(page)).toHaveText([/overheated.*running/]);
});

test('opens the matching message at its hit', async ({ page, broker, openBroker }) => {
  await openBroker();
  const lines = Array.from({ length: 300 }, (_, index) => (index === 250 ? 'valve jammed' : `line ${index}`));
  await broker.publish('press/log', lines.join('\n'));
  await broker.publish('press/log', 'all clear');
  await searchFor(page, 'jammed');

  await getResults(page).click();

  await expect(getVisibleText(page, 'jammed', { exact: true })).toBeInViewport();
});

test('asks for a narrower query past 500 topics', async ({ page, broker, openBroker }) => {
  await openBroker();
  await Promise.all(Array.from({ length: 501 }, (_, index) => broker.publish(`lamp/${index}`, 'ON')));

  await searchFor(page, 'lamp');

  await expect(page.getByText(/Showing the first 500 topics/)).toBeVisible();
});
