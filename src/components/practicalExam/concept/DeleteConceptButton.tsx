import { useState, type ReactNode } from 'react';

import { removeConcept } from '../../../domain/practicalExam/concepts';
import { useCloseScreen } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { getConceptTitle } from './conceptEntries';

/** Asks first, then deletes `concept` and closes its screen. */
export function DeleteConceptButton({ concept }: { concept: UserConcept }): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteConcept(): void {
    setIsConfirming(false);
    progress.saveValue('concepts', removeConcept(progress.getState().concepts, concept.id));
    closeScreen();
  }

  return (
    <>
      <Button
        label={t('concept.delete.action')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('concept.delete.title')}
          message={t('concept.delete.message', { title: getConceptTitle(concept.title, t) })}
          confirmLabel={t('concept.delete.confirm')}
          isDestructive
          onConfirm={deleteConcept}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
