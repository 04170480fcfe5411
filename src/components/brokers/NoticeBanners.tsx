import type { ReactNode } from 'react';

import type { Notice, NoticeSubject } from '../../types/notices';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure } from '../dialogs/useToast';
import { Banner } from '../ui/Banner';

const SUBJECT_NAMES: Record<NoticeSubject, string> = {
  brokers: 'brokers',
  certificates: 'certificates',
  templates: 'shortcuts',
  bookmarks: 'favorites',
  settings: 'settings',
  messages: 'stored messages',
  recentPublishes: 'recent publishes',
};

function describeNotice({ kind, subject }: Notice): string {
  const name = SUBJECT_NAMES[subject];
  switch (kind) {
    case 'unreadable':
      return `Your ${name} could not be read. They are kept untouched, and changes to them are not saved. Restart or update the app.`;
    case 'discarded':
      return `Your ${name} were damaged and have been cleared. Brokers, favorites and shortcuts are intact.`;
    case 'writeFailed':
      return `Your ${name} could not be saved. Free up some storage on this device.`;
  }
}

export function NoticeBanners(): ReactNode {
  const { notices, dismissNotice } = useAppStore('noticeStore', (state) => state);
  const dialogs = useDialogs();
  const reportFailure = useReportFailure();

  async function confirmAndStartOver(notice: Notice): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Start over without your ${SUBJECT_NAMES[notice.subject]}?`,
      message: 'The unreadable data is set aside on this device, and saving works again.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed) {
      await notice.startOver?.();
      dismissNotice(notice);
    }
  }

  return notices.map((notice) => (
    <Banner
      key={`${notice.kind}.${notice.subject}`}
      tone="warning"
      action={
        notice.startOver
          ? {
              label: 'Start over',
              onPress: () => reportFailure(confirmAndStartOver(notice), 'Could not start over'),
            }
          : { label: 'Dismiss', onPress: () => dismissNotice(notice) }
      }
    >
      {describeNotice(notice)}
    </Banner>
  ));
}
