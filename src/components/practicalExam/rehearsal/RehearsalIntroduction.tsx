import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { useTranslation } from '../../../hooks/useTranslation';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Divider, layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ConceptBadges } from '../concept/ConceptBadges';
import { getConceptTitle } from '../concept/conceptEntries';
import { TASK_TILES } from '../taskTiles';

export function RehearsalIntroduction({
  concept,
  isFirstRun,
}: {
  concept: UserConcept | undefined;
  isFirstRun: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile {...TASK_TILES.rehearsal} />
        <Text role="heading" variant="metric" style={layout.flexible}>
          {t('rehearsal.introduction.title')}
        </Text>
      </Row>
      {isFirstRun && <Text color="textSubdued">{t('rehearsal.introduction.message')}</Text>}
      {concept && (
        <>
          <Divider />
          <Text variant="bodyStrong">{getConceptTitle(concept.title, t)}</Text>
          <ConceptBadges concept={concept} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.hero } });
