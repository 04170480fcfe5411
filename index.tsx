import './src/services/device/installRandomValues';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openURL } from 'expo-linking';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createApp } from './src/components/app/createApp';
import { NativeHighlightedInput } from './src/components/publish/NativeHighlightedInput';
import { appStateMonitor } from './src/services/device/appStateMonitor';
import { createChunkedSecretStore } from './src/services/device/chunkedSecretStore';
import { fileExchange } from './src/services/device/fileExchange';
import { keychain } from './src/services/device/keychain';
import { openNativeSocket } from './src/services/device/nativeSocket';
import { createNetworkMonitor } from './src/services/device/networkMonitor';
import { createQuickActions } from './src/services/device/quickActions';
import { systemUi } from './src/services/device/systemUi';
import { createMqttClient } from './src/services/mqtt/createMqttClient';
import type { AppDependencies } from './src/types/dependencies';

const dependencies: AppDependencies = {
  openSocket: openNativeSocket,
  createMqttClient,
  keyValueStore: AsyncStorage,
  secretStore: createChunkedSecretStore(keychain),
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
  networkMonitor: createNetworkMonitor(),
  appStateMonitor,
  fileExchange,
  quickActions: createQuickActions(),
  openUrl: async (url) => void (await openURL(url)),
  systemUi,
  HighlightedInput: NativeHighlightedInput,
};

registerRootComponent(createApp(dependencies, require.context('./src/app', true, /\.tsx?$/)));
