import type { ReactNode } from 'react';

import type { Omission } from '../../domain/plan/omission';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice, type NoticeProps } from '../ui/Notice';

interface OmissionNoticeProps extends Pick<NoticeProps, 'action'> {
  omission: Omission;
}

export function OmissionNotice({ omission, action }: OmissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { kind, openCount, plannedCount, sufficientMinutes } = omission;
  const sentences = [
    t(`advice.omission.${kind}`, { openCount, plannedCount }),
    sufficientMinutes && t('advice.omission.sufficientMinutes', { minutes: sufficientMinutes }),
  ];
  return (
    <Notice
      tone="primary"
      icon="funnel-outline"
      title={t('advice.omission.title')}
      message={sentences.filter(Boolean).join(' ')}
      action={action}
    />
  );
}
