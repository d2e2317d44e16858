import type { ReactNode } from 'react';

import { shuffleQuestion } from '../../domain/question/presentation';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { PreviousButton } from '../question/PreviousButton';
import { QuestionBadges } from '../question/QuestionBadges';
import { QuestionHeader } from '../question/QuestionHeader';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';

interface AnswerReviewProps {
  /** The questions that Previous and Next move through. */
  questions: Question[];
  question: Question;
  answer: Answer;
  isCorrect: boolean;
  /** The ID of the set or simulation, which seeded the order of the options. */
  sessionId: string;
  title: string;
  fraction: number;
  caseLabel?: string;
  notice?: ReactNode;
  /** See `Verdict`. */
  emptyTitle?: string;
  onQuestionChange(questionId: string): void;
}

/** A given answer with its solution, after a practice set or a simulation. */
export function AnswerReview(props: AnswerReviewProps): ReactNode {
  'use memo';
  const { questions, question, answer, isCorrect, sessionId, onQuestionChange } = props;
  const { title, fraction, caseLabel, notice, emptyTitle } = props;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const index = questions.indexOf(question);
  const previousId = questions[index - 1]?.id;
  const nextId = questions[index + 1]?.id;

  const footer = (
    <>
      <Verdict
        key={question.id}
        question={question}
        answer={answer}
        isCorrect={isCorrect}
        emptyTitle={emptyTitle}
      />
      <ButtonRow>
        <PreviousButton
          isDisabled={!previousId}
          onPress={() => previousId && onQuestionChange(previousId)}
        />
        {nextId ? (
          <Button label={t('common.next')} onPress={() => onQuestionChange(nextId)} />
        ) : (
          <Button label={t('question.done')} onPress={closeScreen} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      isWide
      header={
        <QuestionHeader questionId={question.id} title={title} fraction={fraction} kind="back" />
      }
      footer={footer}
      footerColor={isCorrect ? 'successBackground' : 'errorBackground'}
    >
      <QuestionView
        question={shuffleQuestion(question, sessionId)}
        answer={answer}
        badges={<QuestionBadges />}
        caseLabel={caseLabel}
        notice={notice}
      />
    </Screen>
  );
}
