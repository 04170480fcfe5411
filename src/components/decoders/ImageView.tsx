import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { encodeBase64 } from '../../services/bytes';
import type { DecodedImage, ImageFormat } from '../../services/decoders/decoderTypes';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

const FORMAT_LABELS: Record<ImageFormat, string> = { png: 'PNG', jpeg: 'JPEG', gif: 'GIF', webp: 'WebP' };

/** Fills its parent with the image, and names its format and dimensions. */
export function ImageView({ image }: { image: DecodedImage }): ReactNode {
  const styles = useStyles();
  const [failedImage, setFailedImage] = useState<DecodedImage>();
  const source = useMemo(
    () => ({ uri: `data:image/${image.format};base64,${encodeBase64(image.bytes)}` }),
    [image],
  );
  const description = `${FORMAT_LABELS[image.format]} · ${image.width} × ${image.height}`;

  if (failedImage === image) {
    return (
      <EmptyState
        icon="image-outline"
        tone="warning"
        title="This image is damaged"
        message="Choose Hex to see its bytes."
      />
    );
  }
  return (
    <>
      <View style={styles.canvas}>
        <Image
          source={source}
          accessible
          accessibilityLabel={`Received image, ${description}`}
          contentFit="contain"
          // Camera frames must not pile up in the phone's storage.
          cachePolicy="none"
          onError={() => setFailedImage(image)}
          style={styles.image}
        />
      </View>
      <Divider />
      <AppText variant="secondary" isTabular style={styles.caption}>
        {description}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.surfaceInset },
  image: { flex: 1 },
  caption: { padding: SPACING.sm, textAlign: 'center' },
}));
