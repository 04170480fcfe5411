import { fireEvent, screen } from 'expo-router/testing-library';

import { EXAMPLE_IMAGES } from '../../../dev/testing/decoders/imageExamples';
import { openMessageDetails } from '../../../dev/testing/openMessageDetails';

test('names the format and the dimensions', async () => {
  await openMessageDetails([EXAMPLE_IMAGES.webp]);

  expect(screen.getByLabelText('Received image, WebP · 3 × 2')).toBeVisible();
});

test('says why a truncated image is shown as bytes', async () => {
  await openMessageDetails([EXAMPLE_IMAGES.png.subarray(0, 40)]);

  expect(screen.getByText(/Could not read this as an image: the data ends too early/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Hex' })).toBeChecked();
});

test('shows the next image after one that the phone could not draw', async () => {
  const { deliverMessage } = await openMessageDetails([EXAMPLE_IMAGES.png]);
  fireEvent(screen.getByLabelText(/^Received image/), 'error', { nativeEvent: { error: 'Decoding failed' } });
  expect(screen.getByText('This image is damaged')).toBeVisible();

  await deliverMessage(EXAMPLE_IMAGES.gif);

  expect(screen.getByText('GIF · 3 × 2')).toBeVisible();
});
