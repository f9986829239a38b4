import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ExportSheet} from '../../components/ExportSheet';
import {QueryView} from '../../components/QueryView';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import type {RootScreenProps} from '../../navigation/types';
import {useGetBackupOverviewQuery} from '../../redux/backupApi';
import {useAppSelector} from '../../redux/hooks';
import {BackupDetails} from './BackupDetails';
import {useBackupExport} from './useBackupExport';

export function BackupScreen({navigation}: RootScreenProps<'Backup'>): ReactElement {
  const {t} = useTranslation();
  const lastBackupTime = useAppSelector(state => state.settings.lastBackupTime);
  const query = useGetBackupOverviewQuery({lastBackupTime});
  const {exporter, progressPercent, startBackup} = useBackupExport();
  const isBusy = exporter.busyId !== null;

  function openImport(): void {
    navigation.navigate('Import', {opensPicker: true});
  }

  const footer = !!query.currentData?.fileCount && (
    <Button
      icon="archive-outline"
      label={isBusy ? t('backup.creating', {percent: progressPercent}) : t('backup.create')}
      isBusy={isBusy}
      onPress={startBackup}
    />
  );
  const restoreButton = (
    <Button
      variant="secondary"
      label={t('backup.restore')}
      isDisabled={isBusy}
      onPress={openImport}
    />
  );
  return (
    <Screen header={<StackHeader title={t('backup.title')} />} footer={footer}>
      <QueryView query={query} skeletonHeights={[160, 140, 200]}>
        {overview => (
          <ScreenScrollView>
            {overview.fileCount > 0 ? (
              <>
                <BackupDetails overview={overview} lastBackupTime={lastBackupTime} />
                {restoreButton}
              </>
            ) : (
              <EmptyState
                icon="archive-outline"
                title={t('backup.emptyTitle')}
                message={t('backup.emptyMessage')}>
                <Button icon="add" label={t('common.importFile')} onPress={openImport} />
                {restoreButton}
              </EmptyState>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
      <ExportSheet exporter={exporter} />
    </Screen>
  );
}
