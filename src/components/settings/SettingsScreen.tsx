import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Settings, ThemePreference } from '../../types/settings';
import { useAppStore } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';
import { useExportBrokers } from '../transfer/useExportBrokers';
import { useImportBrokers } from '../transfer/useImportBrokers';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { Toggle } from '../ui/Toggle';
import { StorageSection } from './StorageSection';

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { theme, keepScreenAwake, updateSettings } = useAppStore('settingsStore', (state) => state);
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  const exportBrokers = useExportBrokers();
  const importBrokers = useImportBrokers();
  const reportFailure = useReportFailure();

  function changeSettings(changes: Partial<Settings>): void {
    reportFailure(updateSettings(changes), 'Could not save the setting');
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <Section title="Display">
          <Row label="Theme">
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => changeSettings({ theme: value })}
            />
          </Row>
          <Row label="Keep screen awake" detail="While you watch a connected broker">
            <Toggle
              label="Keep screen awake"
              value={keepScreenAwake}
              onValueChange={(value) => changeSettings({ keepScreenAwake: value })}
            />
          </Row>
        </Section>
        <Section
          title="Move to another device"
          footer="The file holds your brokers with their subscriptions, shortcuts and favorites. It holds no passwords or certificates."
        >
          {brokers.length > 0 && (
            <Row label="Export brokers" icon="share-outline" onPress={() => exportBrokers(brokers)} />
          )}
          <Row label="Import brokers" icon="download-outline" onPress={importBrokers} />
        </Section>
        <StorageSection />
        <Section>
          <Row
            label="About Topicscope"
            icon="information-circle-outline"
            onPress={() => router.push('/about')}
          />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
