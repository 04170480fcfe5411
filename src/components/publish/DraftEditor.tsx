import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createJsonSuggester } from '../../services/completion/createJsonSuggester';
import { pickInitialMode } from '../../services/publishing/pickInitialMode';
import type { PublishDraft } from '../../types/templates';
import { useAppStore } from '../app/useAppStore';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { DestinationSection } from './DestinationSection';
import { HexKeypad } from './HexKeypad';
import { JsonSuggestionBar } from './JsonSuggestionBar';
import { PayloadSection } from './PayloadSection';
import { PropertiesSection } from './PropertiesSection';
import { usePayloadEditor } from './usePayloadEditor';
import type { PublishForm } from './usePublishForm';

interface DraftEditorProps {
  form: PublishForm;
  /** The main button, which is disabled while the draft is invalid. */
  action: { label: string; icon: IconName; isBusy: boolean; onPress: () => void };
  /** Content above the draft's fields. */
  children?: ReactNode;
}

/** A draft's fields and the bar above the keyboard. Publishing and editing a shortcut share it. */
export function DraftEditor({ form, action, children }: DraftEditorProps): ReactNode {
  const { draft, broker, problems } = form;
  const getLiveReader = useAppStore('topicStore', (state) => state.getLiveReader);
  const [suggestTokens] = useState(createJsonSuggester);
  // Not tied to the topic field's focus: a list that closes on blur would move under a tap in progress.
  const [isCompletingTopic, setIsCompletingTopic] = useState(false);
  const [editor, inputRef] = usePayloadEditor(draft.payload, draft.mode, (payload) =>
    form.setFields({ payload }),
  );
  const hasSuggestionBar = draft.mode === 'json' && !isCompletingTopic;

  function changeFields(fields: Partial<PublishDraft>): void {
    setIsCompletingTopic('topic' in fields);
    form.setFields(fields);
    if (fields.payload !== undefined) {
      editor.resetCursor(fields.payload, fields.mode ?? draft.mode);
    }
  }

  function finishTopic(topic: string): void {
    changeFields({ mode: pickInitialMode({ ...draft, topic }, getLiveReader(broker.id), suggestTokens) });
  }

  function runAction(): void {
    setIsCompletingTopic(false);
    action.onPress();
  }

  return (
    <>
      <ScreenScrollView>
        {children}
        <DestinationSection
          draft={draft}
          broker={broker}
          topicProblem={problems.topic}
          isCompletingTopic={isCompletingTopic}
          onChange={changeFields}
          onTopicFocus={() => setIsCompletingTopic(true)}
          onTopicDone={finishTopic}
        />
        <PayloadSection
          draft={draft}
          editor={editor}
          inputRef={inputRef}
          problem={problems.payload}
          byteCount={form.payloadByteCount}
          onChange={changeFields}
          onFocus={() => setIsCompletingTopic(false)}
        />
        {broker.mqttVersion === '5' && (
          <PropertiesSection control={form.control} properties={draft.properties} problems={problems} />
        )}
      </ScreenScrollView>
      <BottomBar header={draft.mode === 'hex' ? <HexKeypad editor={editor} /> : undefined}>
        {hasSuggestionBar && (
          <JsonSuggestionBar
            brokerId={broker.id}
            topic={draft.topic}
            editor={editor}
            suggestTokens={suggestTokens}
          />
        )}
        <Button
          {...action}
          disabled={!form.message}
          onPress={runAction}
          style={!hasSuggestionBar && styles.wideButton}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ wideButton: { flex: 1 } });
