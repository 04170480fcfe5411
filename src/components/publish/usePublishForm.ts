import { useMemo, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { buildMessage, type BuildResult } from '../../services/publishing/buildMessage';
import { createDraftProperties } from '../../services/publishing/createDraft';
import type { Broker } from '../../types/broker';
import { publishDraftSchema, type PublishDraft } from '../../types/templates';

export type PublishFormValues = Required<PublishDraft>;

export interface PublishForm extends BuildResult {
  control: Control<PublishFormValues>;
  draft: PublishFormValues;
  broker: Broker;
  /** True when the draft differs from what was last opened, sent or saved. */
  isModified: boolean;
  setFields(fields: Partial<PublishDraft>): void;
  /** Replaces every field. */
  loadDraft(draft: PublishDraft): void;
  markPreserved(draft: PublishDraft): void;
}

function toFormValues(draft: PublishDraft): PublishFormValues {
  return { ...publishDraftSchema.parse(draft), properties: draft.properties ?? createDraftProperties() };
}

/** Text and JSON give the same bytes, so the choice between them is not worth a question. */
function serializeContent(draft: PublishDraft): string {
  return JSON.stringify({ ...toFormValues(draft), mode: draft.mode === 'hex' && draft.payload !== '' });
}

/** Holds the draft, and validates it on every change with the function that later encodes it. */
export function usePublishForm(initialDraft: PublishDraft, brokers: Broker[]): PublishForm {
  const { control, setValue, reset } = useForm<PublishFormValues>({
    defaultValues: toFormValues(initialDraft),
  });
  const draft = useWatch({ control }) as PublishFormValues;
  const [preservedContent, setPreservedContent] = useState(() => serializeContent(initialDraft));
  const broker = brokers.find(({ id }) => id === draft.brokerId) ?? brokers[0];
  const buildResult = useMemo(() => buildMessage(draft, broker.mqttVersion), [draft, broker.mqttVersion]);

  function markPreserved(preservedDraft: PublishDraft): void {
    setPreservedContent(serializeContent(preservedDraft));
  }

  return {
    ...buildResult,
    control,
    draft,
    broker,
    isModified: serializeContent(draft) !== preservedContent,
    markPreserved,
    setFields(fields) {
      for (const [name, value] of Object.entries(fields)) {
        setValue(name as keyof PublishDraft, value);
      }
    },
    loadDraft(newDraft) {
      reset(toFormValues(newDraft));
      markPreserved(newDraft);
    },
  };
}
