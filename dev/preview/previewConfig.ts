import { SOCKET_PROXY_PORT } from '../ports';

export interface PreviewConfig {
  proxyUrl: string;
  /** Prefixes every stored key. The profile `sample` starts with the sample broker, any other empty. */
  profile: string;
}

declare global {
  /** Set by the end-to-end tests before the page loads. */
  var previewConfig: PreviewConfig | undefined;
}

export const SAMPLE_PROFILE = 'sample';

export function getPreviewConfig(): PreviewConfig {
  return (
    globalThis.previewConfig ?? {
      proxyUrl: `ws://127.0.0.1:${SOCKET_PROXY_PORT}`,
      profile: process.env.EXPO_PUBLIC_PREVIEW_PROFILE ?? SAMPLE_PROFILE,
    }
  );
}

export function getStorageKey(profile: string, area: 'item' | 'secret' | 'database', key: string): string {
  return `${profile}/${area}/${key}`;
}
