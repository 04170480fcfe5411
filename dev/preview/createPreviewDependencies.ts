import { appStateMonitor } from '../../src/services/device/appStateMonitor';
import { createMqttClient } from '../../src/services/mqtt/createMqttClient';
import type { AppDependencies } from '../../src/types/dependencies';
import { createProxySocketOpener } from '../transport/proxySocket';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserNetworkMonitor } from './browserNetworkMonitor';
import { createBrowserStorage } from './browserStorage';
import { getPreviewConfig, SAMPLE_PROFILE } from './previewConfig';
import { PreviewHighlightedInput } from './PreviewHighlightedInput';
import { openPreviewUrl, previewQuickActions } from './previewShortcuts';
import { seedSampleBroker } from './seedSampleBroker';

export function createPreviewDependencies(): AppDependencies {
  const { profile, proxyUrl } = getPreviewConfig();
  const storage = createBrowserStorage(profile);

  return {
    ...storage,
    keyValueStore: profile === SAMPLE_PROFILE ? seedSampleBroker(storage) : storage.keyValueStore,
    openSocket: createProxySocketOpener(proxyUrl),
    createMqttClient,
    networkMonitor: createBrowserNetworkMonitor(),
    appStateMonitor,
    fileExchange: browserFileExchange,
    quickActions: previewQuickActions,
    openUrl: openPreviewUrl,
    systemUi: { setTheme: () => undefined, setAccessibilityFocus: () => undefined },
    HighlightedInput: PreviewHighlightedInput,
  };
}
