import {useState} from 'react';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFileExport, type FileExporter} from '../../hooks/useFileExport';
import {useFormatter} from '../../hooks/useFormatter';
import {createBackupFiles} from '../../redux/backupApi';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import {createSafeFileName} from '../../reports/fileName';
import {getLocalDate} from '../../timeline/localDates';

interface BackupExport {
  exporter: FileExporter;
  progressPercent: number;
  startBackup(): void;
}

export function useBackupExport(): BackupExport {
  const {t, timeZone} = useFormatter();
  const dispatch = useAppDispatch();
  const exporter = useFileExport();
  const currentTime = useCurrentTime();
  const [progressPercent, setProgressPercent] = useState(0);

  function createPartName(partNumber: number, partCount: number): string {
    const partName = partCount > 1 ? t('backup.partName', {partNumber, partCount}) : '';
    const date = getLocalDate(currentTime, timeZone);
    return createSafeFileName([t('backup.fileName'), date, partName], 'zip');
  }

  function reportProgress(fraction: number): void {
    setProgressPercent(Math.floor(fraction * 100));
  }

  function startBackup(): void {
    setProgressPercent(0);
    exporter.start({
      id: 'backup',
      createFiles: () => dispatch(createBackupFiles({createPartName, onProgress: reportProgress})),
      sharesAtOnce: false,
      onHandover: () => dispatch(updateSettings({lastBackupTime: currentTime})),
    });
  }

  return {exporter, progressPercent, startBackup};
}
