import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { findKeyFigure, findLessonOutline, type Catalog } from '../../domain/content/catalog';
import type { SearchDocument } from '../../domain/search/documents';
import type { Highlights } from '../../domain/search/highlight';
import { useFontScale } from '../../hooks/useFontScale';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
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
  highlights: Highlights;
  onOpen(result: SearchDocument): void;
}

/** Compares `highlights` by value, because most keystrokes leave them as they are. */
export const SearchResultCard = memo(function SearchResultCard({
  result,
  highlights,
  onOpen,
}: SearchResultCardProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const lineCount = Math.ceil(LINE_COUNT * useFontScale());
  const isStacked = useIsRowStacked();
  const { kind, id, field, isLocked } = result;
  const { title, excerpt, aliases, citation } = highlights;
  const caption = getCaption(t, catalog, result);
  const isCitedSection = citation === caption;
  const color = isCitedSection ? 'primaryText' : (field ?? 'textSubdued');
  const answer = kind === 'keyFigure' ? findKeyFigure(catalog, id)?.answer : undefined;
  const label = [
    caption,
    title.text,
    isLocked && t('search.locked'),
    answer,
    kind === 'term' && excerpt?.text,
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(result)}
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
        richText={title}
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
      {aliases && (
        <HighlightedText
          prefix={`${t('glossary.aliases')} `}
          richText={aliases}
          variant="small"
          color="textSubdued"
        />
      )}
      {citation !== undefined && !isCitedSection && (
        <Row>
          <Badge tone="primary" label={citation} />
        </Row>
      )}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
