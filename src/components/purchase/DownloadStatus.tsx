import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { DownloadState } from '../../store/contentStore';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shown while the app is unlocked but the full pack is not installed. */
export function DownloadStatus({ download }: { download: DownloadState }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (download.status === 'idle') {
    return (
      <Notice
        tone="warning"
        icon="cloud-download-outline"
        {...t('download.missing', { returnObjects: true })}
      />
    );
  }
  if (download.status === 'failed') {
    return (
      <Notice
        tone="error"
        isAnnounced
        title={t('download.failed')}
        message={t(`download.reasons.${download.reason}`)}
      />
    );
  }
  return (
    <Card accessible>
      <Row isSpread isWrapping>
        <Text variant="bodyStrong">{t('download.running')}</Text>
        <Text variant="bodyStrong" color="primaryText" isTabular>
          {formatPercent(download.fraction)}
        </Text>
      </Row>
      <ProgressBar fraction={download.fraction} />
    </Card>
  );
}
