import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { findLegalSummary, findTopic } from '../../domain/content/catalog';
import { formatSectionCitation } from '../../domain/content/legalReference';
import { getExplanationParagraphs } from '../../domain/question/presentation';
import { useCatalog } from '../../hooks/useStores';
import type { LegalSummary } from '../../schemas/pack';
import type { Question } from '../../schemas/question';
import { LegalSummaryText } from '../content/LegalSummaryText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { PointList } from '../ui/PointList';
import { SectionLabel } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LinkChip({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.chip}>
      <Badge tone="primary" icon={icon} label={label} />
    </Touchable>
  );
}

export function ExplanationCard({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const topic = findTopic(catalog, question.topic);
  const [openSummary, setOpenSummary] = useState<LegalSummary>();
  const [isTopicOpen, setIsTopicOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('question.explanation')}</SectionLabel>
      <Column gap="md">
        {question.takeaway !== null && (
          <Text variant="stem" accessibilityLanguage="de">
            {question.takeaway}
          </Text>
        )}
        {getExplanationParagraphs(question).map((paragraph, index) => (
          <Text key={index} accessibilityLanguage="de">
            {paragraph}
          </Text>
        ))}
      </Column>
      <View style={styles.chips}>
        {question.legalRefs.map((citation) => (
          <LinkChip
            key={citation}
            icon="book-outline"
            label={citation}
            onPress={() => setOpenSummary(findLegalSummary(catalog, citation))}
          />
        ))}
        <LinkChip
          icon="bulb-outline"
          label={t('topics.summary')}
          onPress={() => setIsTopicOpen(true)}
        />
      </View>
      {openSummary && (
        <Sheet title={formatSectionCitation(openSummary)} onClose={() => setOpenSummary(undefined)}>
          <LegalSummaryText legalSummary={openSummary} />
        </Sheet>
      )}
      {isTopicOpen && topic && (
        <Sheet title={topic.title} onClose={() => setIsTopicOpen(false)}>
          <PointList points={topic.summary} color={topic.field} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 2,
  },
});
