import type { ReactNode } from 'react';

import { ImportPreviewDialog } from '../../components/backup/ImportPreviewDialog';
import { useBackup } from '../../components/backup/useBackup';
import { FullVersionProgressNotice } from '../../components/progress/FullVersionProgressNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { PointSection } from '../../components/ui/PointSection';
import { RowContent } from '../../components/ui/RowContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Text } from '../../components/ui/Text';
import { useBackOverride } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useStores();
  const { state, exportBackup, pickBackup, importBackup, cancelImport } = useBackup();
  const step = state.status === 'busy' ? state.step : null;
  const isImportBusy = step === 'reading' || step === 'importing';
  const hasOutcome = ['failed', 'unreadable', 'imported'].includes(state.status);
  // This screen reports whether the import succeeded, so it stays open until then.
  useBackOverride(step === 'importing', () =>
    toasts.showToast({ message: t('backup.steps.importing') }),
  );

  const footer = (
    <Button
      icon="share-outline"
      label={t(step === 'exporting' ? 'backup.steps.exporting' : 'backup.export')}
      isBusy={step === 'exporting'}
      isDisabled={isImportBusy}
      onPress={exportBackup}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />} footer={footer}>
      {/* The key scrolls back to the top, where the outcome appears. */}
      <ScrollArea key={hasOutcome ? 'outcome' : 'form'}>
        {state.status === 'failed' && (
          <Notice
            tone="error"
            isAnnounced
            title={t(`backup.failures.${state.reason}`)}
            message={t('backup.unchanged')}
          />
        )}
        {state.status === 'unreadable' && (
          <Notice
            tone="error"
            isAnnounced
            {...t('backup.unreadable', { returnObjects: true })}
            action={{ label: t('storage.skipUnreadable'), onPress: state.skipFailedReads }}
          />
        )}
        {state.status === 'imported' && (
          <>
            <Notice tone="success" isAnnounced {...t('backup.imported', { returnObjects: true })} />
            <FullVersionProgressNotice />
          </>
        )}
        <PointSection icon="share-outline" {...t('backup.exportCard', { returnObjects: true })} />
        <Card>
          <Row gap="md">
            <RowContent leading={<IconTile icon="download-outline" />}>
              <Text role="heading" variant="stem">
                {t('backup.importTitle')}
              </Text>
            </RowContent>
          </Row>
          <Text color="textSubdued">{t('backup.importExplanation')}</Text>
          <Button
            variant="secondary"
            icon="folder-open-outline"
            label={t(isImportBusy ? `backup.steps.${step}` : 'backup.pickFile')}
            isBusy={isImportBusy}
            isDisabled={step === 'exporting'}
            onPress={pickBackup}
          />
        </Card>
      </ScrollArea>
      {state.status === 'preview' && (
        <ImportPreviewDialog
          backup={state.backup}
          onConfirm={() => importBackup(state.backup)}
          onCancel={cancelImport}
        />
      )}
    </Screen>
  );
}
