import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../navigation/goBack';
import { MAX_CHROME_FONT_SCALE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { HeaderBar } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { AdvancedSection } from './AdvancedSection';
import { SecuritySection } from './SecuritySection';
import { ServerSection } from './ServerSection';
import { SignInSection } from './SignInSection';
import { SubscriptionsSection } from './SubscriptionsSection';
import { type BrokerFormSource, useBrokerForm } from './useBrokerForm';
import { WillSection } from './WillSection';

export function BrokerForm(source: BrokerFormSource): ReactNode {
  const { form, endpointFields, isSubmitting, saveForm, testForm } = useBrokerForm(source);

  return (
    <Screen avoidsKeyboard>
      <HeaderBar>
        <View style={styles.leadingAction}>
          <Button label="Cancel" variant="plain" onPress={goBack} />
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {source.broker ? 'Edit broker' : 'New broker'}
        </AppText>
        <View style={styles.trailingAction}>
          <Button label="Save" variant="plain" disabled={isSubmitting} onPress={saveForm} />
        </View>
      </HeaderBar>
      <FormProvider {...form}>
        <ScreenScrollView>
          <ServerSection endpointFields={endpointFields} />
          <SecuritySection endpointFields={endpointFields} />
          <SignInSection />
          <SubscriptionsSection />
          <AdvancedSection />
          <WillSection />
        </ScreenScrollView>
      </FormProvider>
      <BottomBar>
        <Button
          label="Test connection"
          variant="secondary"
          icon="pulse-outline"
          onPress={testForm}
          style={styles.testButton}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  leadingAction: { flex: 1, alignItems: 'flex-start' },
  trailingAction: { flex: 1, alignItems: 'flex-end' },
  testButton: { flex: 1 },
});
