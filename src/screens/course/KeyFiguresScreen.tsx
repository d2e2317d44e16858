import { groupBy } from 'es-toolkit/array/groupBy';
import { useState, type ReactNode } from 'react';

import { useCardDrill } from '../../components/cards/useCardLauncher';
import { LockedState } from '../../components/content/LockedContent';
import { KeyFigureSheet } from '../../components/course/KeyFigureSheet';
import { KeyFigureTable } from '../../components/course/KeyFigureTable';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { createFigureCard } from '../../domain/cards/cards';
import { findLessonOutline } from '../../domain/content/catalog';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { KEY_FIGURE_GROUPS, type KeyFigure, type KeyFigureGroup } from '../../schemas/course';

export function KeyFiguresScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const startDrill = useCardDrill();
  const catalog = useCatalog();
  const hasFigures = (group: KeyFigureGroup): boolean =>
    catalog.keyFigures.some((keyFigure) => keyFigure.group === group);
  const [openFigure, setOpenFigure] = useState<KeyFigure>();
  const [selectedGroup, setSelectedGroup] = useState(
    KEY_FIGURE_GROUPS.find(hasFigures) ?? KEY_FIGURE_GROUPS[0],
  );

  const keyFigures = catalog.keyFigures.filter(({ group }) => group === selectedGroup);
  const figuresByChapter = groupBy(
    keyFigures,
    ({ lessonId }) => findLessonOutline(catalog, lessonId)?.chapterId ?? '',
  );
  const lockedCount = catalog.fullCounts.keyFigures - catalog.keyFigures.length;
  const subtitle = t('legal.date', { date: formatFullDate(catalog.legalReferenceDate) });
  const footer = keyFigures.length > 0 && (
    <Button
      icon="copy-outline"
      label={t('cards.drill', { count: keyFigures.length })}
      onPress={() => startDrill(keyFigures.map(createFigureCard))}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('keyFigures.title')} subtitle={subtitle} />}
      footer={footer}
    >
      <ScrollArea>
        <ChipGroup
          label={t('keyFigures.group')}
          values={KEY_FIGURE_GROUPS}
          selectedValue={selectedGroup}
          getLabel={(group) => t(`keyFigures.groups.${group}`)}
          onSelect={setSelectedGroup}
        />
        {Object.entries(figuresByChapter).map(([chapterId, chapterFigures]) => (
          <KeyFigureTable key={chapterId} keyFigures={chapterFigures} onSelect={setOpenFigure} />
        ))}
        {keyFigures.length === 0 && <LockedState title={t(`keyFigures.groups.${selectedGroup}`)} />}
        {keyFigures.length > 0 && lockedCount > 0 && (
          <MissingContentNotice title={t('keyFigures.more', { count: lockedCount })} />
        )}
      </ScrollArea>
      {openFigure && (
        <KeyFigureSheet keyFigure={openFigure} onClose={() => setOpenFigure(undefined)} />
      )}
    </Screen>
  );
}
