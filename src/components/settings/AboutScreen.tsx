import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Section } from '../ui/Section';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo size={80} />
          <AppText variant="subtitle" style={styles.name}>
            Topicscope
          </AppText>
          <AppText variant="secondary">Version {appConfig.expo.version}</AppText>
        </View>
        <Section title="Privacy">
          <Row
            icon="server-outline"
            label="Only your brokers"
            detail="The app connects to the brokers that you add, and to nothing else."
          />
          <Row
            icon="eye-off-outline"
            label="No account, no tracking"
            detail="It has no analytics, ads or crash reports."
          />
          <Row
            icon="key-outline"
            label="Secrets stay locked"
            detail="Passwords and keys are kept in this device’s secure storage, and are never exported."
          />
        </Section>
        <Section>
          <Row
            label="Open-source licenses"
            icon="document-text-outline"
            onPress={() => router.push('/licenses')}
          />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md },
});
