import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { findKeyFigure, findLessonOutline, type Catalog } from '../../domain/content/catalog';
import type { SearchDocument } from '../../domain/search/documents';
import {
  createExcerpt,
  findMatchingCitation,
  highlightMatches,
} from '../../domain/search/highlight';
import type { SearchOutcome } from '../../domain/search/search';
import { useFontScale } from '../../hooks/useFontScale';
import { useCatalog } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';
import { useSurfaceStyle } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout, Row } from '../ui/Layout';
import { useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HighlightedText } from './HighlightedText';

/** At normal text size. Larger text gets more lines, so that the match stays visible. */
const LINE_COUNT = 3;

const KIND_ICONS: Record<SearchDocument['kind'], IconName> = {
  term: 'text-outline',
  keyFigure: 'calculator-outline',
  lesson: 'book-outline',
  topic: 'bulb-outline',
  section: 'library-outline',
  question: 'help-circle-outline',
};

function getCaption(t: TFunction, catalog: Catalog, result: SearchDocument): string {
  const { kind, id, page } = result;
  if (kind === 'section') return id;
  if (!page) return t(`search.kinds.${kind}`);
  if (page.isAdvancedOpen) return t('lesson.advanced.title');
  return t('search.lessonPage', {
    lesson: findLessonOutline(catalog, id)?.title,
    number: page.pageIndex + 1,
  });
}

interface SearchResultCardProps {
  result: SearchDocument;
  outcome: SearchOutcome;
  onPress(): void;
}

export function SearchResultCard({ result, outcome, onPress }: SearchResultCardProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const lineCount = Math.ceil(LINE_COUNT * useFontScale());
  const isStacked = useIsRowStacked();
  const { kind, id, title, body, field, isLocked } = result;
  const { isMatch } = outcome;
  const caption = getCaption(t, catalog, result);
  const citation = findMatchingCitation(result, outcome.citations);
  const isCitedSection = citation === caption;
  const color = isCitedSection ? 'primaryText' : (field ?? 'textSubdued');
  const answer = kind === 'keyFigure' ? findKeyFigure(catalog, id)?.answer : undefined;
  // A definition is the answer itself, so it is shown whole.
  const excerpt =
    kind === 'term' ? highlightMatches(body.join(' '), isMatch) : createExcerpt(body, isMatch);
  const label = [
    caption,
    title,
    isLocked && t('search.locked'),
    answer,
    kind === 'term' && excerpt?.text,
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[useSurfaceStyle(), styles.card]}
    >
      <Row>
        <Icon name={KIND_ICONS[kind]} color={color} size={16} />
        <Text variant="caption" color={color} style={layout.flexible}>
          {caption}
        </Text>
        {isLocked && !isStacked ? (
          <Badge icon="lock-closed" label={t('search.locked')} />
        ) : (
          <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} color="textHint" size={16} />
        )}
      </Row>
      <HighlightedText
        richText={highlightMatches(title, isMatch)}
        variant={kind === 'question' ? 'body' : 'bodyStrong'}
        numberOfLines={lineCount}
      />
      {answer !== undefined && <Text variant="metric">{answer}</Text>}
      {excerpt && (
        <HighlightedText
          richText={excerpt}
          variant="small"
          color="textSubdued"
          numberOfLines={kind === 'term' ? undefined : lineCount}
        />
      )}
      {kind === 'term' && <MatchingAliases aliases={result.names.slice(1)} isMatch={isMatch} />}
      {citation !== undefined && !isCitedSection && (
        <Row>
          <Badge tone="primary" label={citation} />
        </Row>
      )}
    </Touchable>
  );
}

/** Shows why a term was found by another name. */
function MatchingAliases({
  aliases,
  isMatch,
}: {
  aliases: string[];
  isMatch: SearchOutcome['isMatch'];
}): ReactNode {
  const { t } = useTranslation();
  const richText = highlightMatches(
    t('glossary.aliases', { aliases: aliases.join(', ') }),
    isMatch,
  );
  if (richText.marks.length === 0) return null;
  return <HighlightedText richText={richText} variant="small" color="textSubdued" />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
