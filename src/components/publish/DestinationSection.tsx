import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import type { DraftProblem } from '../../services/publishing/buildMessage';
import type { Broker } from '../../types/broker';
import type { PublishDraft } from '../../types/templates';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextFieldRow } from '../ui/TextFieldRow';
import { Toggle } from '../ui/Toggle';
import { BrokerRow } from './BrokerRow';
import { describeProblem, findTopicWarning } from './describeDraft';
import { TopicSuggestions } from './TopicSuggestions';

const QOS_OPTIONS = ([0, 1, 2] as const).map((value) => ({ value, label: String(value) }));

interface DestinationSectionProps {
  draft: PublishDraft;
  broker: Broker;
  topicProblem: DraftProblem | undefined;
  isCompletingTopic: boolean;
  onChange: (fields: Partial<PublishDraft>) => void;
  onTopicFocus: () => void;
  /** The user has finished entering `topic`. */
  onTopicDone: (topic: string) => void;
}

/** The broker, the topic with its completions, QoS and retain. */
export function DestinationSection(props: DestinationSectionProps): ReactNode {
  const { draft, broker, topicProblem, isCompletingTopic, onChange, onTopicFocus, onTopicDone } = props;
  const topicInputRef = useRef<TextInput>(null);
  const isUntouched = draft.topic === '' && (isCompletingTopic || draft.payload === '');

  function selectTopic(topic: string, isFinal: boolean): void {
    onChange({ topic });
    if (isFinal) {
      topicInputRef.current?.blur();
      onTopicDone(topic);
    } else {
      topicInputRef.current?.focus();
    }
  }

  return (
    <Section>
      <BrokerRow broker={broker} onChange={(brokerId) => onChange({ brokerId })} />
      <View>
        <TextFieldRow
          ref={topicInputRef}
          label="Topic"
          placeholder="Type any part of a topic"
          isStacked
          isMono
          value={draft.topic}
          onChangeText={(topic) => onChange({ topic })}
          onFocus={onTopicFocus}
          returnKeyType="done"
          onSubmitEditing={() => onTopicDone(draft.topic)}
          error={isUntouched ? undefined : describeProblem(topicProblem)}
          warning={findTopicWarning(draft.topic)}
        />
        {isCompletingTopic && (
          <TopicSuggestions brokerId={broker.id} query={draft.topic} onSelect={selectTopic} />
        )}
      </View>
      <Row label="QoS">
        <SegmentedControl
          label="QoS"
          options={QOS_OPTIONS}
          value={draft.qos}
          onChange={(qos) => onChange({ qos })}
        />
      </Row>
      <Row label="Retain">
        <Toggle label="Retain" value={draft.retain} onValueChange={(retain) => onChange({ retain })} />
      </Row>
    </Section>
  );
}
