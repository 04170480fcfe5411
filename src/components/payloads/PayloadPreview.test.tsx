import { render, screen } from '@testing-library/react-native';

import { createMessage } from '../../../dev/testing/createMessage';
import { PayloadPreview } from './PayloadPreview';

test.each([
  ['{"state":"ON"}', { text: '{"state":"ON"}' }],
  ['Empty', { text: '' }],
  ['Binary · 3 B · 00 FF 10', { payload: Uint8Array.of(0x00, 0xff, 0x10) }],
  ['CBOR · 1 B · A0', { payload: Uint8Array.of(0xa0), properties: { contentType: 'application/cbor' } }],
  ['Too large to load · 20 MB', { size: 20 * 1024 * 1024 }],
])('reads %s', (expectedText, fields) => {
  render(<PayloadPreview message={createMessage(fields)} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});
