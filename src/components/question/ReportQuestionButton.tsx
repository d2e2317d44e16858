import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperatorMail } from '../../hooks/useOperatorMail';
import type { Question } from '../../schemas/question';
import { Button } from '../ui/Button';

export const ReportQuestionButton = memo(function ReportQuestionButton({
  question,
}: {
  question: Question;
}): ReactNode {
  const { t } = useTranslation();
  const composeMail = useOperatorMail();
  const details = { questionId: question.id, packVersion: question.packVersion };
  return (
    <Button
      variant="plain"
      icon="mail-outline"
      label={t('report.action')}
      onPress={() => composeMail(t('report.subject', details), t('report.body', details))}
    />
  );
});
