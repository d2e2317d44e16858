import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { getAnswerStatus, getVisibleOrder } from '../../domain/question/answerInput';
import { shuffleQuestion } from '../../domain/question/presentation';
import { isAnswerCorrect } from '../../domain/question/scoring';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Answer, PracticeItem } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { LessonOffer } from '../course/LessonOffer';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { PracticeBadges } from './PracticeBadges';

interface PracticeQuestionProps {
  question: Question;
  item: PracticeItem;
  setId: string;
  /** A question that was opened alone, so none follows it. */
  isLookup: boolean;
  header: ReactNode;
  onAdvance(): void;
}

/** One question of a practice set, from input to verdict. */
export function PracticeQuestion(props: PracticeQuestionProps): ReactNode {
  'use memo';
  const { question, item, setId, isLookup, header, onAdvance } = props;
  const { t } = useTranslation();
  const { practice, settings } = useStores();
  const shuffledQuestion = useMemo(() => shuffleQuestion(question, setId), [question, setId]);
  const [input, setInput] = useKeyedState<Answer>(question.id, []);
  const answer = question.type === 'ORDER' ? getVisibleOrder(shuffledQuestion, input) : input;

  const isSavingAnswer = useStore(practice, (state) => state.savingSetId === setId);
  const checkedAnswer = isSavingAnswer ? undefined : item.answer;
  const isCorrect = !isSavingAnswer && item.correct === true;

  function checkAnswer(givenAnswer: Answer): void {
    Keyboard.dismiss();
    void practice.checkAnswer(setId, question, givenAnswer);
    if (!settings.getState().isHapticsEnabled) return;
    void notificationAsync(
      isAnswerCorrect(question, givenAnswer)
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
  }

  // Stable, so that Next does not re-render the task's layout.
  const checkEmptyAnswer = useStableCallback<void>(() => checkAnswer([]));

  const skipButton = <Button label={t('question.skip')} variant="secondary" onPress={onAdvance} />;
  const nextButton = (
    <Button label={t(isLookup ? 'question.done' : 'common.next')} onPress={onAdvance} />
  );
  const checkButton = (
    <Button
      label={t('question.check')}
      isDisabled={getAnswerStatus(question, answer) === 'empty'}
      onPress={() => checkAnswer(answer)}
    />
  );
  const footer = (
    <>
      {checkedAnswer && (
        <Verdict
          question={question}
          answer={checkedAnswer}
          isCorrect={isCorrect}
          emptyTitle={t('question.notKnown')}
        />
      )}
      <ButtonRow>
        {!checkedAnswer && !isLookup && skipButton}
        {checkedAnswer ? nextButton : checkButton}
      </ButtonRow>
    </>
  );
  const dontKnowButton = (
    <Button
      label={t('question.dontKnow')}
      variant="secondary"
      icon="help-circle-outline"
      onPress={checkEmptyAnswer}
    />
  );
  const verdictColor = isCorrect ? 'successBackground' : 'errorBackground';

  return (
    <Screen
      isWide
      header={header}
      footer={footer}
      footerColor={checkedAnswer ? verdictColor : undefined}
    >
      <QuestionView
        badges={<PracticeBadges reason={item.reason} />}
        question={shuffledQuestion}
        answer={checkedAnswer ?? answer}
        onAnswerChange={checkedAnswer ? undefined : setInput}
        notice={<LessonOffer />}
        action={dontKnowButton}
      />
    </Screen>
  );
}
