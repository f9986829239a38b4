import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import type {FileResult} from '../../transfer/types';
import {describeDamage, describeImportError} from './importTexts';
import {STATUS_STYLES} from './statusStyles';
import {useHolderName} from './useHolderName';

function formatDetail(formatter: Formatter, result: FileResult, holderName: string): string {
  const {t, formatNumber} = formatter;
  if (result.status === 'rejected') {
    const {title, message} = describeImportError(formatter, result.error);
    return `${title}\n${message}`;
  }
  if (result.status === 'duplicate') {
    return holderName;
  }
  const {damage, dayCount, newDayCount} = result.summary;
  const days = t('import.batch.days', {
    found: formatNumber(dayCount),
    added: formatNumber(newDayCount),
  });
  const damageLines = damage ? [describeDamage(formatter, damage).title] : [];
  return [holderName, days, ...damageLines].join('\n');
}

interface Props {
  result: FileResult;
  /** Omitted while the batch runs. */
  onSelect?: (result: FileResult) => void;
}

export function ResultRow({result, onSelect}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const holderName = useHolderName(result);
  const {icon, tone} = STATUS_STYLES[result.status];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={result.fileName || t('import.unnamedFile')}
      badges={<Chip tone={tone} label={t(`import.statuses.${result.status}`)} />}
      subtitle={formatDetail(formatter, result, holderName)}
      onPress={onSelect && (() => onSelect(result))}
    />
  );
}
