import { useState } from 'react';

import { type ExpiryWarning, getExpiryWarning } from './certificateText';

/** Judges `notAfter` by the time of the first render, since a warning changes at most once a day. */
export function useExpiryWarning(notAfter: string | undefined): ExpiryWarning | undefined {
  const [nowMs] = useState(Date.now);
  return notAfter === undefined ? undefined : getExpiryWarning(notAfter, nowMs);
}
