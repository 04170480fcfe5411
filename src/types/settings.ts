import type { TopicSortOrder } from './topics';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  theme: ThemePreference;
  keepScreenAwake: boolean;
  topicSortOrder: TopicSortOrder;
}
