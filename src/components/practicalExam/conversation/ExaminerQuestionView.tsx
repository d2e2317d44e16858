import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ExaminerQuestion } from '../../../schemas/practicalExam';
import { CitationChips } from '../../content/CitationChips';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { PointList } from '../../ui/PointList';
import { SectionLabel } from '../../ui/Section';
import { SlideIn } from '../../ui/SlideIn';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { TASK_TILES } from '../taskTiles';

function QuestionCard({ question }: { question: ExaminerQuestion }): ReactNode {
  const { t } = useTranslation();
  const tags = [
    ...question.methods.map((method) => t(`practicalExam.methods.${method}.title`)),
    ...question.learningDomains.map((domain) => t(`practicalExam.learningDomains.${domain}.title`)),
    ...question.formats.map((format) => t(`practicalExam.formats.${format}.title`)),
  ];
  return (
    <Card style={styles.questionCard}>
      <Row gap="md">
        <IconTile {...TASK_TILES.conversation} />
        <Column isFlexible>
          <Text variant="label" color="textHint" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('conversation.examinerAsks')}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`conversation.subjects.${question.subject}`)}
          </Text>
        </Column>
      </Row>
      <Text role="heading" variant="heading">
        {question.question}
      </Text>
      {tags.length > 0 && (
        <Row gap="xs" isWrapping>
          {tags.map((tag) => (
            <Badge key={tag} tone="primary" label={tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function FollowUpCard({ followUp }: Pick<ExaminerQuestion, 'followUp'>): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(isRevealed ? followUp.answer : null);
  return (
    <Card>
      <SectionLabel>{t('conversation.followUp')}</SectionLabel>
      <Text variant="bodyStrong">{followUp.question}</Text>
      {isRevealed ? (
        <Text color="textSubdued">{followUp.answer}</Text>
      ) : (
        <Button
          label={t('conversation.revealFollowUp')}
          icon="eye-outline"
          variant="secondary"
          onPress={() => setIsRevealed(true)}
        />
      )}
    </Card>
  );
}

export function ExaminerQuestionView({
  question,
  isRevealed,
}: {
  question: ExaminerQuestion;
  isRevealed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(isRevealed ? question.answerPoints.join(' ') : question.question);
  if (!isRevealed) {
    return (
      <>
        <QuestionCard question={question} />
        <Notice tone="primary" icon="megaphone-outline" message={t('conversation.answerAloud')} />
      </>
    );
  }
  return (
    <>
      <Text role="heading" variant="stem" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {question.question}
      </Text>
      <SlideIn>
        <Column gap="md">
          <Card>
            <SectionLabel>{t('conversation.answerPoints')}</SectionLabel>
            <PointList points={question.answerPoints} color="success" />
            <CitationChips citations={question.legalRefs} />
          </Card>
          <FollowUpCard followUp={question.followUp} />
        </Column>
      </SlideIn>
    </>
  );
}

const styles = StyleSheet.create({ questionCard: { borderRadius: RADIUS.hero } });
