import type { ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { MessageDetails, type MessageDetailsProps } from './MessageDetails';

export function MessageScreen(props: Omit<MessageDetailsProps, 'onBack'>): ReactNode {
  return (
    <Screen avoidsKeyboard>
      <MessageDetails key={JSON.stringify(props)} {...props} />
    </Screen>
  );
}
