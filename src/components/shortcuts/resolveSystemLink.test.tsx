import { Linking, Platform } from 'react-native';

import { resolveSystemLink } from './resolveSystemLink';

afterEach(() => jest.restoreAllMocks());

test('starts at the broker list for any other launch link', () => {
  expect(resolveSystemLink({ path: 'topicscope://publish?topic=door', initial: true })).toBe('/');
});

test('ignores any other link while the app is running', () => {
  expect(resolveSystemLink({ path: 'topicscope://publish?topic=door', initial: false })).toBeNull();
});

test("does not take a link's own openingId", () => {
  const path = resolveSystemLink({ path: 'topicscope://shortcut/ab12?openingId=1', initial: true });

  expect(path).toMatch(/^\/shortcut\/ab12\?openingId=[0-9a-f]{32}$/);
});

test.each([
  ['topicscope://shortcut/ab12', expect.stringMatching(/^\/shortcut\/ab12\?/)],
  [null, '/'],
])(
  'on Android, waits for the launch link %s after the router has timed out',
  async (launchUrl, expectedPath) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);

    expect(await resolveSystemLink({ path: 'topicscope:///', initial: true })).toEqual(expectedPath);
  },
);
