import type { ReactNode } from 'react';

import { useOpenTab } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { Button, ButtonRow } from '../ui/Button';

/** The actions after a practice set or a simulation. */
export function RepeatFooter({ wrongQuestions }: { wrongQuestions: Question[] }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { startQuestions } = usePracticeLauncher();
  const hasWrongQuestions = wrongQuestions.length > 0;
  return (
    <ButtonRow>
      <Button
        label={t('common.home')}
        variant={hasWrongQuestions ? 'secondary' : 'primary'}
        onPress={() => openTab('Home')}
      />
      {hasWrongQuestions && (
        <Button label={t('result.repeatWrong')} onPress={() => startQuestions(wrongQuestions)} />
      )}
    </ButtonRow>
  );
}
