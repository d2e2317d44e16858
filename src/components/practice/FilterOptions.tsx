import type { ReactNode } from 'react';

import { resolveSetSize } from '../../domain/practice/practiceFilter';
import { usesCursors } from '../../domain/practice/sequence';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import {
  PRACTICE_LEVELS,
  PRACTICE_MODES,
  PRACTICE_ORDERS,
  SET_SIZES,
  type PracticeFilter,
  type PracticeMode,
} from '../../schemas/practiceFilter';
import type { Question } from '../../schemas/question';
import { FieldPicker } from '../content/FieldPicker';
import { ChipGroup } from '../ui/ChipGroup';
import { Row } from '../ui/Layout';
import { Section, SectionLabel } from '../ui/Section';
import { SequencePositions } from './SequencePositions';

interface FilterOptionsProps {
  filter: PracticeFilter;
  matchesByMode: Record<PracticeMode, Question[]>;
}

export function FilterOptions({ filter, matchesByMode }: FilterOptionsProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { progress } = useStores();

  // It does not depend on `filter`, so that a change re-renders only the affected controls.
  function updateFilter(changes: Partial<PracticeFilter>): void {
    progress.saveValue('practiceFilter', { ...progress.getState().practiceFilter, ...changes });
  }

  return (
    <>
      <SectionLabel>{t('fields.title')}</SectionLabel>
      <FieldPicker selectedFields={filter.fields} onChange={(fields) => updateFilter({ fields })} />
      <Section title={t('practice.mode')}>
        <ChipGroup
          label={t('practice.mode')}
          values={PRACTICE_MODES}
          selectedValue={filter.mode}
          getLabel={(mode) =>
            t(`practice.modes.${mode}`, { matchCount: matchesByMode[mode].length })
          }
          onSelect={(mode) => updateFilter({ mode })}
        />
      </Section>
      <Row isSpread isWrapping>
        <SectionLabel>{t('practice.level')}</SectionLabel>
        <ChipGroup
          label={t('practice.level')}
          isInRow
          values={PRACTICE_LEVELS}
          selectedValue={filter.level}
          getLabel={(level) => t(`practice.levels.${level}`)}
          onSelect={(level) => updateFilter({ level })}
        />
      </Row>
      <Row isSpread isWrapping>
        <SectionLabel>{t('practice.order')}</SectionLabel>
        <ChipGroup
          label={t('practice.order')}
          isInRow
          values={PRACTICE_ORDERS}
          selectedValue={filter.order}
          getLabel={(order) => t(`practice.orders.${order}`)}
          getIcon={(order) => (order === 'random' ? 'shuffle' : 'list')}
          onSelect={(order) => updateFilter({ order })}
        />
      </Row>
      {usesCursors(filter) && <SequencePositions fields={filter.fields} />}
      <Row isSpread isWrapping>
        <SectionLabel>{t('practice.size')}</SectionLabel>
        <ChipGroup
          label={t('practice.size')}
          isInRow
          values={SET_SIZES}
          selectedValue={resolveSetSize(filter.size, matchesByMode[filter.mode].length)}
          getLabel={(size) => (size === 'all' ? t('common.all') : String(size))}
          onSelect={(size) => updateFilter({ size })}
        />
      </Row>
    </>
  );
}
