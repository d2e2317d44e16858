import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FieldPicker } from '../../components/content/FieldPicker';
import { LockedContentNotice } from '../../components/content/LockedContentNotice';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section, SectionLabel } from '../../components/ui/Section';
import {
  countSetQuestions,
  matchQuestionsByMode,
  PRACTICE_MODES,
  PRACTICE_ORDERS,
  resolveSetSize,
  SET_SIZES,
} from '../../domain/practice/practice';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';

export function PracticeSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { startFiltered } = usePracticeLauncher();
  const filterStore = useStores().filter;
  const filter = useStore(filterStore);
  const { questions } = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const bookmarks = useProgress((progress) => progress.bookmarks);

  const matchesByMode = matchQuestionsByMode(questions, filter.fields, questionStates, bookmarks);
  const matches = matchesByMode[filter.mode];
  const count = countSetQuestions(filter.size, matches.length);

  const footer = (
    <>
      {count === 0 && (
        <Notice
          tone="warning"
          icon="funnel-outline"
          isAnnounced
          isPinned
          message={t('practice.noMatch')}
        />
      )}
      <Button
        label={t('practice.start', { count })}
        isDisabled={count === 0}
        onPress={() => startFiltered(matches, filter)}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('practice.title')} />} footer={footer}>
      <ScrollArea>
        <SectionLabel>{t('fields.title')}</SectionLabel>
        <FieldPicker
          selectedFields={filter.fields}
          onChange={(fields) => filterStore.setState({ fields })}
        />
        <Section title={t('practice.mode')}>
          <ChipGroup
            label={t('practice.mode')}
            values={PRACTICE_MODES}
            selectedValue={filter.mode}
            getLabel={(mode) =>
              t(`practice.modes.${mode}`, { matchCount: matchesByMode[mode].length })
            }
            onSelect={(mode) => filterStore.setState({ mode })}
          />
        </Section>
        <Row isSpread isWrapping>
          <SectionLabel>{t('practice.order')}</SectionLabel>
          <ChipGroup
            label={t('practice.order')}
            isInRow
            values={PRACTICE_ORDERS}
            selectedValue={filter.order}
            getLabel={(order) => t(`practice.orders.${order}`)}
            getIcon={(order) => (order === 'random' ? 'shuffle' : 'list')}
            onSelect={(order) => filterStore.setState({ order })}
          />
        </Row>
        <Row isSpread isWrapping>
          <SectionLabel>{t('practice.size')}</SectionLabel>
          <ChipGroup
            label={t('practice.size')}
            isInRow
            values={SET_SIZES}
            selectedValue={resolveSetSize(filter.size, matches.length)}
            getLabel={(size) => (size === 'all' ? t('common.all') : String(size))}
            onSelect={(size) => filterStore.setState({ size })}
          />
        </Row>
        <LockedContentNotice />
      </ScrollArea>
    </Screen>
  );
}
