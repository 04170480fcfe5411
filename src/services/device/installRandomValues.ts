import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto. This must run before node-forge loads, or it falls back to Math.random.
Object.assign(globalThis, { crypto: { getRandomValues } });
