import { useState, type ReactNode } from 'react';

import { useServices, useStores } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { toLocalDate } from '../../../utils/localDate';
import { Button } from '../../ui/Button';
import { createConceptHtml, getConceptFileName } from './conceptDocument';

interface ExportButtonProps {
  concept: UserConcept;
  variant: 'primary' | 'secondary';
}

export function ExportButton({ concept, variant }: ExportButtonProps): ReactNode {
  const { t, getFixedT } = useTranslation();
  const { clock, pdfExporter } = useServices();
  const { toasts } = useStores();
  const [isBusy, setIsBusy] = useState(false);

  async function exportConcept(): Promise<void> {
    setIsBusy(true);
    const html = createConceptHtml(concept, toLocalDate(clock.getDate()), getFixedT('de'));
    try {
      await pdfExporter.sharePdf(getConceptFileName(concept.title), html);
    } catch (cause) {
      toasts.showToast({ message: t('concept.export.failed'), cause });
    }
    setIsBusy(false);
  }

  return (
    <Button
      label={t(variant === 'primary' ? 'concept.export.share' : 'concept.export.action')}
      icon="share-outline"
      variant={variant}
      isBusy={isBusy}
      onPress={exportConcept}
    />
  );
}
