import type { ReactNode } from 'react';

import { useOperatorMail } from '../../hooks/useOperatorMail';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { useQuestion } from './useQuestion';

export function ReportQuestionButton(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const question = useQuestion();
  const composeMail = useOperatorMail();
  const reportQuestion = useStableCallback<void>(() => {
    const details = { questionId: question.id, packVersion: question.packVersion };
    composeMail(t('report.subject', details), t('report.body', details));
  });
  return (
    <Button
      variant="plain"
      icon="mail-outline"
      label={t('report.action')}
      onPress={reportQuestion}
    />
  );
}
