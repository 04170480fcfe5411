import type { ReactNode } from 'react';

import { highlightJson } from '../../services/payloads/highlightJson';
import type { PublishDraft } from '../../types/templates';
import { HighlightedSpans } from '../payloads/HighlightedSpans';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

const MAX_PREVIEW_LENGTH = 200;

/** The start of a draft's payload, with its whitespace collapsed. */
export function DraftPreview({
  draft,
  lineCount = 1,
}: {
  draft: PublishDraft;
  lineCount?: number;
}): ReactNode {
  if (draft.payload === '') {
    return <AppText variant="secondary">Empty</AppText>;
  }
  const text = draft.payload.slice(0, MAX_PREVIEW_LENGTH).replace(/\s*\n\s*/g, ' ');
  return (
    <AppText variant="mono" color="textSecondary" numberOfLines={lineCount}>
      {draft.mode === 'json' ? <HighlightedSpans spans={highlightJson(text)} /> : text}
    </AppText>
  );
}

/** Badges for a `BadgeRow`. Options at their default have none, except QoS. */
export function DraftBadges({ draft }: { draft: PublishDraft }): ReactNode {
  return (
    <>
      <Badge label={`QoS ${draft.qos}`} />
      {draft.retain && <Badge label="Retained" tone="accent" />}
      {draft.mode === 'hex' && <Badge label="Hex" />}
      {draft.mode !== 'hex' && draft.encoding === 'latin1' && <Badge label="Latin-1" />}
    </>
  );
}
