import type { JsonPath } from '../payloads/jsonTree';
import type { OffsetRange } from '../payloads/searchQuery';

export type ChangeLocation =
  | { readonly kind: 'path'; readonly path: JsonPath }
  /** One-based, in the previous payload for a removed line. */
  | { readonly kind: 'line'; readonly lineNumber: number }
  | { readonly kind: 'offset'; readonly offset: number };

/** An addition has no `previousRange`, and a removal no `range`. Ranges count characters or bytes. */
export interface Difference {
  readonly location: ChangeLocation;
  readonly previousRange: OffsetRange | undefined;
  readonly range: OffsetRange | undefined;
}

export type ComparisonKind = 'json' | 'text' | 'bytes';

/** A difference, ready to display. */
export interface Change {
  readonly type: 'added' | 'removed' | 'changed';
  readonly location: ChangeLocation;
  readonly previousExcerpt: string | undefined;
  readonly excerpt: string | undefined;
  /** The signed difference of two decimal numbers, such as `+0.3`. */
  readonly delta: string | undefined;
}

export interface Comparison {
  readonly kind: ComparisonKind;
  /** Empty for equal payloads, and for JSON that differs only in whitespace, escapes or key order. */
  readonly changes: readonly Change[];
  /** Set when the payloads have more differences than `changes` lists. */
  readonly hasMoreChanges: boolean;
  readonly isIdentical: boolean;
}
