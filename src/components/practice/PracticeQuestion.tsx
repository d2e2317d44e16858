import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { getAnswerStatus, getVisibleOrder } from '../../domain/question/answerInput';
import { shuffleQuestion } from '../../domain/question/presentation';
import { isAnswerCorrect } from '../../domain/question/scoring';
import { useStores } from '../../hooks/useStores';
import type { Answer, PracticeItem } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { LessonOffer } from '../course/LessonOffer';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';

interface PracticeQuestionProps {
  question: Question;
  item: PracticeItem;
  setId: string;
  header: ReactNode;
  badges: ReactNode;
  isScenarioRepeated: boolean;
  onAdvance(): void;
}

/** One question of a practice set, from input to verdict. Give it the question's ID as `key`. */
export function PracticeQuestion(props: PracticeQuestionProps): ReactNode {
  const { question, item, setId, header, onAdvance, ...viewProps } = props;
  const { t } = useTranslation();
  const { practice, settings } = useStores();
  const shuffledQuestion = useMemo(() => shuffleQuestion(question, setId), [question, setId]);
  const [input, setInput] = useState<Answer>([]);
  const answer = question.type === 'ORDER' ? getVisibleOrder(shuffledQuestion, input) : input;

  const isSavingAnswer = useStore(practice, (state) => state.savingSetId === setId);
  const checkedAnswer = isSavingAnswer ? undefined : item.answer;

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

  const footer = checkedAnswer ? (
    <>
      <Verdict
        question={question}
        answer={checkedAnswer}
        isCorrect={item.correct === true}
        emptyTitle={t('question.notKnown')}
      />
      <Button label={t('common.next')} onPress={onAdvance} />
    </>
  ) : (
    <ButtonRow>
      <Button label={t('question.skip')} variant="secondary" onPress={onAdvance} />
      <Button
        label={t('question.check')}
        isDisabled={getAnswerStatus(question, answer) === 'empty'}
        onPress={() => checkAnswer(answer)}
      />
    </ButtonRow>
  );
  const dontKnowButton = (
    <Button
      label={t('question.dontKnow')}
      variant="secondary"
      icon="help-circle-outline"
      onPress={() => checkAnswer([])}
    />
  );
  const verdictColor = item.correct ? 'successBackground' : 'errorBackground';

  return (
    <Screen header={header} footer={footer} footerColor={checkedAnswer ? verdictColor : undefined}>
      <QuestionView
        {...viewProps}
        question={shuffledQuestion}
        answer={checkedAnswer ?? answer}
        onAnswerChange={checkedAnswer ? undefined : setInput}
        notice={<LessonOffer question={question} />}
        action={!checkedAnswer && dontKnowButton}
      />
    </Screen>
  );
}
