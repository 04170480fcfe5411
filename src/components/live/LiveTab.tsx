import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { findTopicFilterProblem } from '../../services/mqtt/topicValidation';
import { formatTopic } from '../../services/topics/formatTopic';
import { TOPIC_PROBLEM_MESSAGES } from '../../services/topics/topicProblemMessages';
import type { BranchPath } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { LiveList } from './LiveList';

interface LiveTabProps {
  brokerId: string;
  path: BranchPath;
  onOpenMessage: (topic: string, messageId: number) => void;
}

export function LiveTab({ brokerId, path, onOpenMessage }: LiveTabProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const [validFilter, setValidFilter] = useState('');
  const [filterError, setFilterError] = useState<string>();

  function changeFilter(text: string): void {
    const problem = text === '' ? undefined : findTopicFilterProblem(text);
    setFilterText(text);
    setFilterError(problem && TOPIC_PROBLEM_MESSAGES[problem]);
    if (!problem) setValidFilter(text);
  }

  return (
    <>
      <TextField
        label="Topic filter"
        placeholder={path === null ? 'home/+/temperature' : `${formatTopic(path)}/#`}
        icon="funnel-outline"
        isMono
        value={filterText}
        onChangeText={changeFilter}
        error={filterError}
        returnKeyType="done"
        containerStyle={styles.field}
        accessory={
          filterText !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear filter"
              color="textSecondary"
              size={18}
              onPress={() => changeFilter('')}
            />
          )
        }
      />
      <LiveList
        key={validFilter}
        brokerId={brokerId}
        path={path}
        filter={validFilter}
        onOpenMessage={onOpenMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: 10 },
});
