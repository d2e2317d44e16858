import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { ConceptWarning } from '../../../domain/practicalExam/conceptWarnings';
import { useTranslation } from '../../../hooks/useTranslation';
import { Icon } from '../../ui/Icon';
import { layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function formatWarning(warning: ConceptWarning, t: TFunction): string {
  switch (warning.kind) {
    case 'unobservableVerb':
      return t('concept.warnings.unobservableVerb', { verb: upperFirst(warning.verb) });
    case 'missingStandard':
      return t('concept.warnings.missingStandard');
    case 'unsuitableMethod':
      return t('concept.warnings.unsuitableMethod', {
        method: t(`practicalExam.methods.${warning.usualMethod}.title`),
      });
    case 'overTimeLimit':
      return t('concept.warnings.overTimeLimit', { minutes: warning.minutes });
  }
}

export function WarningText({ warning }: { warning: ConceptWarning }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isTopAligned>
      <Icon name="alert-circle-outline" color="warning" size={18} />
      <Text variant="small" color="warning" style={layout.flexible}>
        {formatWarning(warning, t)}
      </Text>
    </Row>
  );
}
