import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import type {FileResult} from '../../transfer/types';
import {describeDamage, describeImportError, type Notice} from './importTexts';
import {STATUS_STYLES} from './statusStyles';
import {useHolderName} from './useHolderName';

function describeRow(formatter: Formatter, result: FileResult, holderName: string): Notice {
  const {t, formatNumber} = formatter;
  if (result.status === 'rejected') {
    return describeImportError(formatter, result.error);
  }
  if (result.status === 'duplicate') {
    return {title: holderName, message: ''};
  }
  const {damage, dayCount, newDayCount} = result.summary;
  const days = t('import.batch.days', {
    found: formatNumber(dayCount),
    added: formatNumber(newDayCount),
  });
  const message = damage ? `${days}\n${describeDamage(formatter, damage).title}` : days;
  return {title: holderName, message};
}

interface Props {
  result: FileResult;
  /** Omitted while the batch runs. */
  onSelect?: (result: FileResult) => void;
}

export function ResultRow({result, onSelect}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const {title, message} = describeRow(formatter, result, useHolderName(result));
  const fileName = result.fileName || t('import.unnamedFile');
  const {icon, tone} = STATUS_STYLES[result.status];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      badges={<Chip tone={tone} label={t(`import.statuses.${result.status}`)} />}
      subtitle={message ? `${fileName}\n${message}` : fileName}
      onPress={onSelect && (() => onSelect(result))}
    />
  );
}
