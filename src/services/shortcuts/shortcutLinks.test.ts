import { addQueryParameters, createShortcutLink, parseShortcutLink } from './shortcutLinks';

test.each([createShortcutLink('ab12'), 'topicscope:///shortcut/ab12/', 'TopicScope://shortcut/ab12#x\n'])(
  'reads the template ID of %j',
  (link) => {
    expect(parseShortcutLink(link)).toEqual({ templateId: 'ab12' });
  },
);

test('ignores parameters that would alter the topic or payload', () => {
  expect(parseShortcutLink('topicscope://shortcut/ab12?topic=door&payload=open')).toEqual({
    templateId: 'ab12',
  });
});

test.each([
  'topicscope://publish?topic=door',
  'topicscope://shortcuts',
  'topicscope://shortcut/',
  'topicscope://shortcut/ab12/../../import',
  'other://shortcut/ab12',
])('does not take %s for a shortcut link', (link) => {
  expect(parseShortcutLink(link)).toBeUndefined();
});

test.each(['..', '%E0%A4%A', 'Lamp on'])('replaces the malformed ID %j', (templateId) => {
  expect(parseShortcutLink(createShortcutLink(templateId))?.templateId).toBe('invalid');
});

test('decodes each callback URL exactly once', () => {
  const successUrl = 'shortcuts://x-callback-url/done?name=a%26b';
  const link = `topicscope://shortcut/ab12?x-success=${encodeURIComponent(successUrl)}&x-error=app://failed`;

  expect(parseShortcutLink(link)).toEqual({ templateId: 'ab12', successUrl, errorUrl: 'app://failed' });
});

test.each(['topicscope://shortcut/other', 'file:///a', 'javascript:1', '/settings'])(
  'drops the callback %s',
  (url) => {
    expect(parseShortcutLink(`topicscope://shortcut/ab12?x-success=${url}`)?.successUrl).toBeUndefined();
  },
);

test.each([
  ['app://failed', 'app://failed?errorMessage=No%20network'],
  ['app://failed?id=1#top', 'app://failed?id=1&errorMessage=No%20network#top'],
])('adds a parameter to %s', (url, expectedUrl) => {
  expect(addQueryParameters(url, { errorMessage: 'No network' })).toBe(expectedUrl);
});
