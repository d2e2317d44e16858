import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { getAnswerStatus, getVisibleOrder } from '../../domain/question/answerInput';
import { shuffleQuestion } from '../../domain/question/presentation';
import { isAnswerCorrect } from '../../domain/question/scoring';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useProgress, useStores } from '../../hooks/useStores';
import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { findCheckedAttempt } from '../../store/practiceStore';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';

interface PracticeQuestionProps {
  question: Question;
  setId: string;
  header: ReactNode;
  badges: ReactNode;
  isScenarioRepeated: boolean;
  onAdvance(): void;
}

/** One question of a practice set, from input to verdict. Give it the question's ID as `key`. */
export function PracticeQuestion(props: PracticeQuestionProps): ReactNode {
  const { question, setId, header, onAdvance, ...viewProps } = props;
  const { t } = useTranslation();
  const { practice, settings } = useStores();
  const shuffledQuestion = useMemo(() => shuffleQuestion(question, setId), [question, setId]);
  const [input, setInput] = useState<Answer>([]);
  const answer = question.type === 'ORDER' ? getVisibleOrder(shuffledQuestion, input) : input;

  const loggedAttempt = useProgress(findCheckedAttempt);
  const isSavingAnswer = useStore(practice, (state) => state.isSavingAnswer);
  const attempt = useRetainedValue(isSavingAnswer ? null : loggedAttempt);

  function checkAnswer(): void {
    Keyboard.dismiss();
    void practice.checkAnswer(question, answer);
    if (!settings.getState().isHapticsEnabled) return;
    void notificationAsync(
      isAnswerCorrect(question, answer)
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
  }

  const footer = attempt ? (
    <>
      <Verdict question={question} answer={attempt.answer} isCorrect={attempt.correct} />
      <Button label={t('common.next')} onPress={onAdvance} />
    </>
  ) : (
    <ButtonRow>
      <Button label={t('question.skip')} variant="secondary" onPress={onAdvance} />
      <Button
        label={t('question.check')}
        isDisabled={getAnswerStatus(question, answer) === 'empty'}
        onPress={checkAnswer}
      />
    </ButtonRow>
  );
  const verdictColor = attempt?.correct ? 'successBackground' : 'errorBackground';

  return (
    <Screen header={header} footer={footer} footerColor={attempt ? verdictColor : undefined}>
      <QuestionView
        {...viewProps}
        question={shuffledQuestion}
        answer={attempt?.answer ?? answer}
        onAnswerChange={attempt ? undefined : setInput}
      />
    </Screen>
  );
}
