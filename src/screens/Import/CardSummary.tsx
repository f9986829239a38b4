import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {DetailRow} from '../../components/DetailRow';
import {DividedList} from '../../components/ListGroup';
import {useFormatter} from '../../hooks/useFormatter';
import {MISSING_VALUE} from '../../i18n/formatter';
import {maskCardNumber} from '../../timeline/cardHolder';
import {getPeriodRange} from '../../timeline/localDates';
import type {ImportSummary} from '../../transfer/importCardFile';
import {CountTiles} from './CountTiles';
import {describeDamage} from './importTexts';

export function CardSummary({summary}: {summary: ImportSummary}): ReactElement {
  const formatter = useFormatter();
  const {t, timeZone, formatDateRange, formatGeneration} = formatter;
  const {damage, dataPeriod, dayCount, newDayCount, updatedDayCount} = summary;
  const tiles = [
    {count: dayCount, label: t('import.summary.daysFound', {count: dayCount})},
    {count: newDayCount, label: t('import.summary.newDays', {count: newDayCount})},
    {count: updatedDayCount, label: t('import.summary.updatedDays', {count: updatedDayCount})},
  ];
  return (
    <>
      {damage && <Banner tone="caution" {...describeDamage(formatter, damage)} />}
      {!damage && dayCount === 0 && <Banner tone="accent" message={t('import.summary.noDays')} />}
      <CountTiles tiles={tiles} minWidth={84} />
      <DividedList>
        <DetailRow
          label={t('card.number')}
          value={maskCardNumber(summary.identification.cardNumber)}
        />
        <DetailRow label={t('card.generation')} value={formatGeneration(summary)} />
        <DetailRow
          label={t('import.summary.dates')}
          value={dataPeriod ? formatDateRange(getPeriodRange(dataPeriod, timeZone)) : MISSING_VALUE}
        />
        <DetailRow label={t('import.summary.signatures')} value={t('import.summary.notVerified')} />
      </DividedList>
    </>
  );
}
