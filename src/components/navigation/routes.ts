import { Buffer } from 'buffer';
import type { Href } from 'expo-router';

import type { BranchPath } from '../../types/topics';

/** Keeps the encoding of the empty topic level from being an empty parameter. */
const TEXT_PARAM_PREFIX = '_';

export type BrokerTab = 'topics' | 'live' | 'devices' | 'stats';
export type MessageTab = 'payload' | 'changes' | 'chart' | 'history';

/** Encodes users' text as base64url, because expo-router decodes `%2F` in a parameter twice. */
export function encodeTextParam(text: string): string {
  const base64 = Buffer.from(text).toString('base64');
  return TEXT_PARAM_PREFIX + base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export function decodeTextParam(param: string): string;
export function decodeTextParam(param: string | undefined): string | undefined;
export function decodeTextParam(param: string | undefined): string | undefined {
  return param ? Buffer.from(param.slice(TEXT_PARAM_PREFIX.length), 'base64').toString() : undefined;
}

function encodeOptionalParam(text: string | null | undefined): string | undefined {
  return typeof text === 'string' ? encodeTextParam(text) : undefined;
}

function createHref(pathname: string, params: Record<string, string | number | undefined>): Href {
  return {
    pathname,
    params: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined)),
  };
}

/** `topic` is the message shown beside the tree where there is room. */
export function getBrokerHref(
  brokerId: string,
  options: { path?: BranchPath; tab?: BrokerTab; topic?: string } = {},
): Href {
  return createHref('/brokers/[brokerId]', {
    brokerId,
    path: encodeOptionalParam(options.path),
    topic: encodeOptionalParam(options.topic),
    tab: options.tab,
  });
}

export function getMessageHref(
  brokerId: string,
  topic: string,
  options: { messageId?: number; tab?: MessageTab; query?: string; matchCase?: boolean } = {},
): Href {
  return createHref('/brokers/[brokerId]/message', {
    brokerId,
    topic: encodeTextParam(topic),
    messageId: options.messageId,
    tab: options.tab,
    query: encodeOptionalParam(options.query),
    matchCase: options.matchCase ? 'true' : undefined,
  });
}

export function getDeviceHref(brokerId: string, baseTopic: string, ieeeAddress: string): Href {
  return createHref('/brokers/[brokerId]/device', {
    brokerId,
    baseTopic: encodeTextParam(baseTopic),
    ieeeAddress,
  });
}

export function getRetainedHref(
  brokerId: string,
  path: BranchPath,
  options: { isTopicOnly?: boolean } = {},
): Href {
  return createHref('/brokers/[brokerId]/retained', {
    brokerId,
    path: encodeOptionalParam(path),
    isTopicOnly: options.isTopicOnly ? 'true' : undefined,
  });
}

export function getPublishHref(
  options: {
    brokerId?: string;
    topic?: string;
    messageId?: number;
    templateId?: string;
    payload?: string;
  } = {},
): Href {
  return createHref('/publish', {
    ...options,
    topic: encodeOptionalParam(options.topic),
    payload: encodeOptionalParam(options.payload),
  });
}

/** Without `brokerId` the editor adds a broker. */
export function getBrokerEditorHref(brokerId?: string): Href {
  return createHref('/broker-editor', { brokerId });
}

export function getConnectionTestHref(brokerId?: string): Href {
  return createHref('/connection-test', { brokerId });
}

export function getSearchHref(brokerId?: string): Href {
  return createHref('/search', { brokerId });
}
