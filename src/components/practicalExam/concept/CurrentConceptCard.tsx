import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { CONCEPT_STEPS, findIncompleteSteps } from '../../../domain/practicalExam/conceptSteps';
import { findConceptWarnings } from '../../../domain/practicalExam/conceptWarnings';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useContentAccess } from '../../../hooks/useContentAccess';
import { useTranslation } from '../../../hooks/useTranslation';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionLabel } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { usePracticalExamLauncher } from '../usePracticalExamLauncher';
import { ConceptBadges } from './ConceptBadges';
import { getConceptTitle } from './conceptEntries';
import { ExportButton } from './ExportButton';

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const openActivity = usePracticalExamLauncher();
  const isLocked = useContentAccess() === 'locked';
  return (
    <>
      <Text color="textSubdued">{t('concept.introduction.message')}</Text>
      <Button
        label={t(isLocked ? 'missingContent.locked.action' : 'concept.begin')}
        icon={isLocked ? 'lock-closed' : 'create-outline'}
        onPress={() => openActivity({ kind: 'concept' })}
      />
    </>
  );
}

function ConceptStatus({ concept }: { concept: UserConcept }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openActivity = usePracticalExamLauncher();
  const isLocked = useContentAccess() === 'locked';
  const totalCount = CONCEPT_STEPS.length;
  const completeCount = totalCount - findIncompleteSteps(concept).length;
  const isComplete = completeCount === totalCount;
  const warningCount = findConceptWarnings(concept).length;
  return (
    <>
      <ConceptBadges concept={concept} />
      <Column gap="sm">
        <ProgressBar
          fraction={completeCount / totalCount}
          color={isComplete ? 'success' : 'primaryText'}
        />
        <Row gap="xs" isSpread isWrapping>
          <Text variant="small" color="textSubdued">
            {t('concept.progress', { completeCount, totalCount })}
          </Text>
          {warningCount > 0 && (
            <Text variant="smallStrong" color="warning">
              {t('concept.warningCount', { count: warningCount })}
            </Text>
          )}
        </Row>
      </Column>
      <ButtonRow>
        <ExportButton concept={concept} variant="secondary" />
        {isComplete || isLocked ? (
          <Button
            label={t('concept.view')}
            onPress={() => navigation.navigate('Concept', { conceptId: concept.id })}
          />
        ) : (
          <Button label={t('concept.continue')} onPress={() => openActivity({ kind: 'concept' })} />
        )}
      </ButtonRow>
    </>
  );
}

export function CurrentConceptCard({ concept }: { concept: UserConcept | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <SectionLabel>{t('concept.title')}</SectionLabel>
        <Text variant="heading">
          {concept ? getConceptTitle(concept.title, t) : t('concept.introduction.title')}
        </Text>
      </Column>
      {concept ? <ConceptStatus concept={concept} /> : <Introduction />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.hero } });
