import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import type {ImportedFile} from '../../database/importedFiles';
import {useFormatter} from '../../hooks/useFormatter';
import {MISSING_VALUE} from '../../i18n/formatter';
import {getPeriodRange} from '../../timeline/localDates';

interface Props {
  file: ImportedFile;
  onShare: () => void;
}

export function ImportedFileRow({file, onShare}: Props): ReactElement {
  const {t, formatDateRange, formatDateTime, timeZone} = useFormatter();
  const {dataStartTime: startTime, dataEndTime: endTime} = file;
  const range =
    startTime === null || endTime === null
      ? MISSING_VALUE
      : formatDateRange(getPeriodRange({startTime, endTime}, timeZone));
  return (
    <ListRow
      title={file.fileName}
      badges={file.damage && <Chip tone="caution" label={t('holders.filePartial')} />}
      subtitle={[
        t('holders.fileDays', {count: file.dayCount, range}),
        t('holders.fileImported', {date: formatDateTime(file.importTime)}),
      ].join('\n')}
      trailing={
        <IconButton
          icon="share-outline"
          color="accent"
          label={t('holders.shareFile', {name: file.fileName})}
          onPress={onShare}
        />
      }
    />
  );
}
