import { del, get, set } from 'idb-keyval';
import debounce from 'lodash.debounce';
import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { AppDependencies } from '../../src/types/dependencies';
import { adaptSqlJsDatabase } from '../storage/sqlJsDatabase';
import { getStorageKey } from './previewConfig';

const DATABASE_SAVE_DELAY_MS = 100;

type StorageDependencies = Pick<
  AppDependencies,
  'keyValueStore' | 'secretStore' | 'openDatabase' | 'deleteDatabase'
>;

/** Stands in for the phone's storage. A browser has no keychain, so secrets are in plain localStorage. */
export function createBrowserStorage(profile: string): StorageDependencies {
  return {
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(getStorageKey(profile, 'item', key)),
      setItem: async (key, value) => localStorage.setItem(getStorageKey(profile, 'item', key), value),
    },

    secretStore: {
      getSecret: async (key) => localStorage.getItem(getStorageKey(profile, 'secret', key)),
      setSecret: async (key, value) => localStorage.setItem(getStorageKey(profile, 'secret', key), value),
      deleteSecret: async (key) => localStorage.removeItem(getStorageKey(profile, 'secret', key)),
    },

    async openDatabase(name) {
      const key = getStorageKey(profile, 'database', name);
      const sqlite = await initSqlJs({ locateFile: () => sqliteWasmUrl });
      const database = new sqlite.Database(await get<Uint8Array>(key));
      return adaptSqlJsDatabase(
        database,
        debounce(() => void set(key, database.export()), DATABASE_SAVE_DELAY_MS),
      );
    },

    deleteDatabase: (name) => del(getStorageKey(profile, 'database', name)),
  };
}
