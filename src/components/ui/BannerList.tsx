import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../theme/tokens';

/** Past this share of the window's height the banners scroll, so that they never hide the content. */
const MAX_HEIGHT_FRACTION = 0.3;

/** The banners above a screen's content. */
export function BannerList({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.scrollView, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.banners}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  banners: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
