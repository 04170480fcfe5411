export interface QuickAction {
  id: string;
  title: string;
  subtitle: string;
  /** The shortcut link that the action opens. */
  link: string;
}

/** The menu of the app's home-screen icon. */
export interface QuickActions {
  readonly maxCount: number;
  setActions(actions: QuickAction[]): Promise<void>;
  /**
   * Adds a listener for the link of each chosen action, including the one that launched the app, and
   * returns the function that removes it. Each choice is reported once.
   */
  subscribe(listener: (link: string) => void): () => void;
}

/** Hands `url` to the app that is registered for its scheme. Rejects when there is none. */
export type OpenUrl = (url: string) => Promise<void>;

/** The x-callback-url parameters of a shortcut link. */
export interface ShortcutCallbacks {
  successUrl?: string;
  errorUrl?: string;
}
