import type { ReactNode } from 'react';

import type { PackStatus } from '../../domain/purchase/packStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useContactAction } from './useContactAction';

const NOTICE_PROPS = {
  downloadNeeded: { tone: 'warning', icon: 'cloud-download-outline' },
  updateNeeded: { tone: 'primary', icon: 'cloud-download-outline' },
  updateBlocked: { tone: 'primary', icon: 'pause-circle-outline' },
  noNewerPack: { tone: 'neutral', icon: 'time-outline', isAnnounced: true },
} as const;

interface PackStatusNoticeProps {
  packStatus: PackStatus;
  orderId: string;
}

export function PackStatusNotice({ packStatus, orderId }: PackStatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { questions } = useCatalog();
  const createContactAction = useContactAction();

  switch (packStatus.status) {
    case 'complete':
      return (
        <Notice
          tone="success"
          isAnnounced
          title={t('download.installed', { fullCount: questions.length })}
          message={t('download.installedNote')}
        />
      );
    case 'running':
      return (
        <Card accessible>
          <Row isSpread isWrapping>
            <Text variant="bodyStrong">{t('download.running')}</Text>
            <Text variant="bodyStrong" color="primaryText" isTabular>
              {formatPercent(packStatus.fraction)}
            </Text>
          </Row>
          <ProgressBar fraction={packStatus.fraction} />
        </Card>
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          isAnnounced
          title={t('download.failed')}
          message={t(`download.reasons.${packStatus.reason}`)}
          action={packStatus.reason === 'refused' ? createContactAction(orderId) : undefined}
        />
      );
    default:
      return (
        <Notice
          {...NOTICE_PROPS[packStatus.status]}
          {...t(`download.${packStatus.status}`, { returnObjects: true })}
        />
      );
  }
}
