import type { HostInstance } from 'react-native';

import type { HighlightedInput } from './highlightedInput';
import type { MqttClient } from './mqtt';
import type { ThemePreference } from './settings';
import type { OpenUrl, QuickActions } from './shortcuts';
import type { OpenSocket } from './transport';

/** The subset of AsyncStorage in use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Keys match `[\w.-]+`. Values may have any length. */
export interface SecretStore {
  /** Resolves with `null` when the secret is missing or cannot be read. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteDatabase` in use. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export type NetworkType = 'none' | 'wifi' | 'cellular' | 'ethernet' | 'other';

export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  /** Adds a change listener and returns the function that removes it. */
  subscribe(listener: (networkType: NetworkType) => void): () => void;
}

export interface AppStateMonitor {
  /** Adds a change listener and returns the function that removes it. */
  subscribe(listener: (appState: 'foreground' | 'background') => void): () => void;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The file's content in order, so that a large export is never held in memory twice. */
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export type PickFileResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'tooLarge'; name: string; size: number }
  | { status: 'canceled' };

export interface FileExchange {
  /** Shows the system's file picker. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Shows the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface SystemUi {
  /** Themes what the system draws for the app, such as share sheets, text menus and scroll indicators. */
  setTheme(theme: ThemePreference): void;
  /** Moves the screen reader's cursor to `view`. */
  setAccessibilityFocus(view: HostInstance): void;
}

/** Everything that differs outside a phone. Each entry point builds one. */
export interface AppDependencies {
  openSocket: OpenSocket;
  createMqttClient: (openSocket: OpenSocket) => MqttClient;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  openDatabase: (name: string) => Promise<SqlDatabase>;
  deleteDatabase: (name: string) => Promise<void>;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  fileExchange: FileExchange;
  quickActions: QuickActions;
  openUrl: OpenUrl;
  systemUi: SystemUi;
  HighlightedInput: HighlightedInput;
}
