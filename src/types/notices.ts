/** The stored data that a notice is about. */
export type NoticeSubject =
  'brokers' | 'certificates' | 'templates' | 'bookmarks' | 'settings' | 'messages' | 'recentPublishes';

export type NoticeKind =
  /** The data could not be read and was left untouched. */
  | 'unreadable'
  /** The data was damaged and has been discarded. */
  | 'discarded'
  /** A write failed, as on a full disk. */
  | 'writeFailed';

/** A storage problem that the user must learn of. */
export interface Notice {
  kind: NoticeKind;
  subject: NoticeSubject;
  /** Archives the unreadable data so that saving works again. */
  startOver?: () => Promise<void>;
}
