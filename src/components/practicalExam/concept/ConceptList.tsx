import type { ReactNode } from 'react';

import { MAX_CONCEPT_COUNT } from '../../../domain/practicalExam/concepts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useContentAccess } from '../../../hooks/useContentAccess';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { toLocalDate } from '../../../utils/localDate';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { getConceptTitle } from './conceptEntries';

export function ConceptList({ concepts }: { concepts: UserConcept[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatTime } = useFormatter();
  const { cryptography } = useServices();
  const isLocked = useContentAccess() === 'locked';
  const isAtLimit = concepts.length >= MAX_CONCEPT_COUNT;

  function getSubtitle({ updatedAt }: UserConcept, isCurrent: boolean): string {
    const date = new Date(updatedAt);
    const values = { date: formatDay(toLocalDate(date)), time: formatTime(date) };
    return t(isCurrent ? 'concept.current' : 'concept.updatedAt', values);
  }

  return (
    <Section title={t('concept.list')}>
      <ListCard>
        {concepts.map((concept, index) => (
          <ListRow
            key={concept.id}
            title={getConceptTitle(concept.title, t)}
            subtitle={getSubtitle(concept, index === 0)}
            leading={
              <IconTile icon="document-text-outline" color={index === 0 ? 'HF3' : 'textSubdued'} />
            }
            onPress={() => navigation.navigate('Concept', { conceptId: concept.id })}
          />
        ))}
        {!isLocked && !isAtLimit && (
          <ListRow
            title={t('concept.create')}
            leading={<IconTile icon="add" />}
            onPress={() =>
              navigation.navigate('ConceptEditor', { conceptId: cryptography.createUuid() })
            }
          />
        )}
      </ListCard>
      {!isLocked && isAtLimit && (
        <Notice message={t('concept.countLimit', { maxCount: MAX_CONCEPT_COUNT })} />
      )}
    </Section>
  );
}
