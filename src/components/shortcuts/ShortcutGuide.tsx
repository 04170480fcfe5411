import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';

interface GuideEntry {
  icon: IconName;
  title: string;
  text: string;
}

const APP_ICON_ENTRY: GuideEntry = {
  icon: 'flash-outline',
  title: 'From the app icon',
  text: 'Touch and hold the Topicscope icon to run one of the first shortcuts in the list.',
};

const IOS_ENTRY: GuideEntry = {
  icon: 'logo-apple',
  title: 'From iOS Shortcuts',
  text: 'Copy a shortcut’s link and paste it into an “Open URLs” action. Use “Open X-Callback URL” to continue with the result.',
};

const ANDROID_ENTRY: GuideEntry = {
  icon: 'logo-android',
  title: 'From an Android launcher',
  text: 'Drag a shortcut out of the app icon’s menu to pin it. An automation app or an NFC tag can open its link.',
};

/** The content of the sheet that explains how to run a shortcut from outside the app. */
export function ShortcutGuide(): ReactNode {
  const platformEntries = Platform.OS === 'android' ? [ANDROID_ENTRY, IOS_ENTRY] : [IOS_ENTRY, ANDROID_ENTRY];
  return (
    <>
      <Section>
        {[APP_ICON_ENTRY, ...platformEntries].map(({ icon, title, text }) => (
          <View key={title} style={styles.entry}>
            <IconTile icon={icon} tone="accent" />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary">{text}</AppText>
            </View>
          </View>
        ))}
      </Section>
      <Banner tone="neutral" icon="lock-closed">
        A link sends its message without asking, so keep it private. It works only on this device.
      </Banner>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.md, padding: ROW_PADDING },
  texts: { flex: 1, gap: 2 },
});
