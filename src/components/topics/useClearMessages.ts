import { formatTopic } from '../../services/topics/formatTopic';
import type { BranchPath } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';

type ClearMessages = (path: BranchPath, options: { includeDescendants: boolean }) => Promise<boolean>;

function describeScope(path: BranchPath, includeDescendants: boolean): string {
  if (path === null) return 'every topic of this broker';
  return includeDescendants ? `“${formatTopic(path)}” and the topics below it` : `“${formatTopic(path)}”`;
}

/** Returns a function that asks for confirmation, clears the messages and resolves with whether it did. */
export function useClearMessages(brokerId: string): ClearMessages {
  const clearMessages = useAppStore('topicStore', (state) => state.clearMessages);
  const { confirm } = useDialogs();
  const showToast = useToast();

  return async (path, { includeDescendants }) => {
    const isConfirmed = await confirm({
      title: 'Clear messages?',
      message: `This removes the messages of ${describeScope(path, includeDescendants)} from this device. Nothing changes on the broker, so retained messages return when you reconnect.`,
      confirmLabel: 'Clear messages',
      isDestructive: true,
    });
    if (isConfirmed) {
      clearMessages(brokerId, path, { includeDescendants });
      showToast({ tone: 'success', message: 'Messages cleared' });
    }
    return isConfirmed;
  };
}
