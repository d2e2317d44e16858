import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { findTopic } from '../../domain/content/catalog';
import { splitParagraphs } from '../../domain/course/richText';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CitationChips } from '../content/CitationChips';
import { LinkChip } from '../content/LinkChip';
import { LessonChips } from '../course/LessonChips';
import { LinkedText } from '../course/LinkedText';
import { Card } from '../ui/Card';
import { PointList } from '../ui/PointList';
import { SectionLabel } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useQuestion } from './useQuestion';

interface ExplanationCardProps {
  ref: Ref<View>;
  onLayout(): void;
}

export function ExplanationCard({ ref, onLayout }: ExplanationCardProps): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion();
  const catalog = useCatalog();
  const topic = findTopic(catalog, question.topic);
  const paragraphs = splitParagraphs({
    text: question.explanation,
    marks: question.explanationMarks,
  });
  const [isTopicOpen, setIsTopicOpen] = useState(false);
  return (
    <Card ref={ref} onLayout={onLayout} style={styles.card}>
      <SectionLabel>{t('question.explanation')}</SectionLabel>
      {question.takeaway !== null && (
        <Text variant="stem" accessibilityLanguage="de">
          {question.takeaway}
        </Text>
      )}
      {paragraphs.map((paragraph, index) => (
        <LinkedText key={index} richText={paragraph} />
      ))}
      <CitationChips citations={question.legalRefs}>
        <LinkChip
          icon="bulb-outline"
          label={t('topics.summary')}
          onPress={() => setIsTopicOpen(true)}
        />
        <LessonChips lessonIds={question.lessonIds} />
      </CitationChips>
      {isTopicOpen && topic && (
        <Sheet title={topic.title} onClose={() => setIsTopicOpen(false)}>
          <PointList points={topic.summary} color={topic.field} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});
