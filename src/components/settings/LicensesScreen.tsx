import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licenses from '../../../assets/licenses.json';
import { useDialogs } from '../dialogs/useDialogs';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function LicensesScreen(): ReactNode {
  const dialogs = useDialogs();
  const insets = useSafeAreaInsets();

  function showLicense({ name, text }: (typeof licenses)[number]): void {
    void dialogs.showSheet({
      title: name,
      renderContent: () => (
        <AppText variant="secondary" style={styles.text}>
          {text}
        </AppText>
      ),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Open-source licenses" />
      <View style={styles.list}>
        <FlashList
          data={licenses}
          contentContainerStyle={{
            padding: SPACING.lg,
            paddingTop: SPACING.sm,
            paddingBottom: insets.bottom,
          }}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
              <Row label={item.name} detail={item.license} onPress={() => showLicense(item)} />
            </CardSegment>
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  text: { paddingHorizontal: SPACING.xs },
});
