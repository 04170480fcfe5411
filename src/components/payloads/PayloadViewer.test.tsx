import * as Clipboard from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { gzipSync } from 'fflate';

import { openMessageDetails } from '../../../dev/testing/openMessageDetails';
import { advanceTime } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { encodeText } from '../../services/payloads/textEncoding';
import { LIGHT_COLORS } from '../theme/tokens';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const EXACT_JSON = '{"id":9007199254740993,"v":5.0,"v":"a\\"b"}';
const NESTED_JSON = '{"battery":87,"update":{"state":"idle","Battery":"low"}}';
const LARGE_TEXT = `${'line of text\n'.repeat(90_000)}needle`;

async function searchFor(text) {
  await pressButton('Search payload');
  await typeText('Find in payload', text);
}

describe('views', () => {
  test('JSON keeps its digits, key order and repeated keys', async () => {
    await openMessageDetails([EXACT_JSON]);

    expect(screen.getByLabelText('Payload content')).toHaveTextContent(
      /"id": 9007199254740993,.*"v": 5\.0,.*"v": "a\\"b"/,
    );
  });

  test('JSON tokens have their colors', async () => {
    await openMessageDetails([NESTED_JSON]);

    expect(screen.getByText('"battery"')).toHaveStyle({ color: LIGHT_COLORS.jsonKey });
    expect(screen.getByText('87')).toHaveStyle({ color: LIGHT_COLORS.jsonNumber });
  });

  test('47 72 FC DF 65 opens in hex and reads "Grüße" as Latin-1', async () => {
    await openMessageDetails([Uint8Array.of(0x47, 0x72, 0xfc, 0xdf, 0x65)]);
    expect(screen.getByText('47 72 FC DF 65')).toBeVisible();

    await pressControl('radio', 'Text');
    await pressButton('Encoding: UTF-8');

    expect(screen.getByText('Grüße')).toBeVisible();
  });

  test('hex rows hold fewer bytes at 200% text size', async () => {
    await openMessageDetails([Uint8Array.of(1, 2, 3, 4, 5)], { windowSize: { fontScale: 2 } });

    expect(screen.getByText('01 02 03 04')).toHaveStyle({ fontSize: 26 });
  });

  test('JSON of more than 256 levels is shown as text with a note', async () => {
    await openMessageDetails(['['.repeat(257) + ']'.repeat(257)]);

    expect(screen.getByText(/more than 256 levels/)).toBeVisible();
    expect(screen.getAllByText(/^\[{10,}$/)[0]).toBeVisible();
  });

  test('a collapsed node stays collapsed in the next message', async () => {
    const { deliverMessage } = await openMessageDetails([NESTED_JSON]);
    await pressButton(/"update"/);

    await deliverMessage('{"linkquality":9,"update":{"state":"updating"}}');

    expect(screen.getByText('"update": { 1 key }')).toBeVisible();
  });

  test('marks only the lines that changed', async () => {
    await openMessageDetails(['{"a":1,"b":2}', '{"a":1,"b":3}']);

    expect(screen.getAllByTestId('changedRowMark')).toHaveLength(1);
  });

  test('a decoded payload is searched like any JSON', async () => {
    await openMessageDetails([gzipSync(encodeText(NESTED_JSON))]);

    await searchFor('idle');

    expect(screen.getByRole('radio', { name: 'gzip', checked: true })).toBeVisible();
    expect(screen.getByText('1 of 1')).toBeVisible();
  });
});

describe('copying', () => {
  test.each([
    ['JSON as it was sent', EXACT_JSON, EXACT_JSON],
    ['binary as hex pairs', Uint8Array.of(0x00, 0xff, 0x10), '00 FF 10'],
  ])('copies %s', async (_description, content, expectedText) => {
    await openMessageDetails([content]);

    await pressButton('Copy payload');

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  test('a long press copies a JSON value with its digits', async () => {
    await openMessageDetails([EXACT_JSON]);

    fireEvent(screen.getByText('"id"'), 'longPress');
    await advanceTime();

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('9007199254740993');
  });
});

describe('search', () => {
  test('steps through the matches and wraps around', async () => {
    await openMessageDetails([NESTED_JSON]);
    await searchFor('batt');

    await pressButton('Previous match');
    expect(screen.getByText('2 of 2')).toBeVisible();

    await pressButton('Next match');
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  test('the case toggle narrows the matches', async () => {
    await openMessageDetails([NESTED_JSON]);
    await searchFor('Batt');

    await pressControl('checkbox', 'Match case');

    expect(screen.getByText('1 of 1')).toBeVisible();
  });

  test('opens the collapsed node that holds the match', async () => {
    await openMessageDetails([NESTED_JSON]);
    await pressButton('Collapse all');
    expect(screen.queryByText('"state": "idle",')).toBeNull();

    await searchFor('idle');

    expect(screen.getByText('"state": "idle",')).toBeVisible();
  });

  test('a query for part of a character opens text in hex', async () => {
    await openMessageDetails(['Grüße'], { query: '0xc3' });

    expect(screen.getByRole('radio', { name: 'Hex', checked: true })).toBeVisible();
    expect(screen.getByText('1 of 2')).toBeVisible();
  });
});

describe('a payload over 1 MB', () => {
  test('shows the first 64 KB until "Load full"', async () => {
    await openMessageDetails([LARGE_TEXT]);
    expect(screen.getByText('First 64 KB of 1.1 MB')).toBeVisible();

    await pressButton('Load full');

    expect(screen.queryByText('First 64 KB of 1.1 MB')).toBeNull();
  });

  test('is copied whole', async () => {
    await openMessageDetails([LARGE_TEXT]);

    await pressButton('Copy payload');

    expect(Clipboard.setStringAsync.mock.lastCall[0]).toHaveLength(LARGE_TEXT.length);
  });

  test('is searched whole', async () => {
    await openMessageDetails([LARGE_TEXT]);

    await searchFor('needle');
    await advanceTime();

    expect(screen.getByText('1 of 1')).toBeVisible();
  });
});
