import initSqlJs, { type Database } from 'sql.js';

import { createMqttClient } from '../../src/services/mqtt/createMqttClient';
import type { AppDependencies, NetworkType, PickedFile, SharedFile } from '../../src/types/dependencies';
import { adaptSqlJsDatabase } from '../storage/sqlJsDatabase';
import { openNodeSocket } from '../transport/nodeSocket';
import { createEmitter } from './createEmitter';
import { createTestQuickActions } from './createTestQuickActions';

async function readSharedFile({ name, mimeType, chunks }: SharedFile) {
  const allChunks = [];
  for await (const chunk of chunks) {
    allChunks.push(chunk);
  }
  return { name, mimeType, bytes: Buffer.concat(allChunks) };
}

/**
 * Returns in-memory dependencies with real sockets and the real MQTT client. `device` inspects and
 * controls them. Passing the same dependencies to new stores simulates a restart.
 */
export function createTestDependencies(overrides: Partial<AppDependencies> = {}) {
  const networkEmitter = createEmitter<NetworkType>();
  const appStateEmitter = createEmitter<'foreground' | 'background'>();
  let networkType: NetworkType = 'wifi';

  const device = {
    items: new Map<string, string>(),
    secrets: new Map<string, string>(),
    databases: new Map<string, Database>(),
    /** The picker returns these in order, then acts as canceled. */
    filesToPick: [] as PickedFile[],
    sharedFiles: [] as Awaited<ReturnType<typeof readSharedFile>>[],
    quickActions: createTestQuickActions(),
    openedUrls: [] as string[],
    setAppState: appStateEmitter.emit,
    setNetworkType(newNetworkType: NetworkType) {
      networkType = newNetworkType;
      networkEmitter.emit(newNetworkType);
    },
    getListenerCount: () => networkEmitter.listeners.size + appStateEmitter.listeners.size,
  };

  const dependencies: AppDependencies = {
    openSocket: openNodeSocket,
    createMqttClient,
    keyValueStore: {
      getItem: async (key) => device.items.get(key) ?? null,
      setItem: async (key, value) => void device.items.set(key, value),
    },
    secretStore: {
      getSecret: async (key) => device.secrets.get(key) ?? null,
      setSecret: async (key, value) => void device.secrets.set(key, value),
      deleteSecret: async (key) => void device.secrets.delete(key),
    },
    async openDatabase(name) {
      const database = device.databases.get(name) ?? new (await initSqlJs()).Database();
      device.databases.set(name, database);
      return adaptSqlJsDatabase(database);
    },
    deleteDatabase: async (name) => void device.databases.delete(name),
    networkMonitor: { getNetworkType: async () => networkType, subscribe: networkEmitter.subscribe },
    appStateMonitor: { subscribe: appStateEmitter.subscribe },
    fileExchange: {
      async pickFile(maxByteCount) {
        const file = device.filesToPick.shift();
        if (!file) {
          return { status: 'canceled' };
        }
        const size = file.bytes.length;
        return size > maxByteCount
          ? { status: 'tooLarge', name: file.name, size }
          : { status: 'picked', file };
      },
      shareFile: async (file) => void device.sharedFiles.push(await readSharedFile(file)),
    },
    quickActions: device.quickActions,
    openUrl: async (url) => void device.openedUrls.push(url),
    systemUi: { setTheme: () => undefined, setAccessibilityFocus: () => undefined },
    HighlightedInput: () => null,
    ...overrides,
  };

  return { dependencies, device };
}
