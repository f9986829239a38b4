import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {HolderButton} from '../../components/HolderButton';
import {HolderGate, type HolderWithData} from '../../components/HolderGate';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabHeader} from '../../components/TabHeader';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetCardHoldersQuery} from '../../redux/api';
import {getPresetRange, selectHoldersWithData} from '../../reports/ranges';
import type {ReportType} from '../../reports/types';
import {getDisplayName} from '../../timeline/cardHolder';
import {getLocalDate, getPeriodRange} from '../../timeline/localDates';
import type {DateRange} from '../../timeline/types';
import {RangePicker, type RangeSelection} from './RangePicker';
import {ReportTypePicker} from './ReportTypePicker';
import {ReportView} from './ReportView';

const SCOPES = ['active', 'all'] as const;

export function ReportsScreen(): ReactElement {
  const {t, timeZone} = useFormatter();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const {currentData: holders = []} = useGetCardHoldersQuery();
  // The choices are kept outside HolderGate, so that they stay when a clerk switches the holder.
  const [type, setType] = useState<ReportType>('weekly');
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('latestData');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('active');
  const hasSeveralHolders = holders.length > 1;
  const exportsAllHolders = hasSeveralHolders && scope === 'all';
  const header = <TabHeader title={t('tabs.Reports')} action={<HolderButton />} />;

  function renderReport(holder: HolderWithData): ReactElement {
    const lastDataDate = getPeriodRange(holder.dataPeriod, timeZone).lastDate;
    const resolveRange = (selection: RangeSelection): DateRange =>
      typeof selection === 'string' ? getPresetRange(selection, today, lastDataDate) : selection;
    const range = resolveRange(rangeSelection);
    const controls = (
      <>
        <ReportTypePicker value={type} onChange={setType} />
        <RangePicker
          selection={rangeSelection}
          resolveRange={resolveRange}
          onChange={setRangeSelection}
        />
        {hasSeveralHolders && (
          <SegmentedControl
            options={SCOPES.map(value => ({value, label: t(`reports.scopes.${value}`)}))}
            value={scope}
            onChange={setScope}
          />
        )}
        {exportsAllHolders && (
          <Banner
            tone="accent"
            icon="people"
            message={t('reports.scopes.allHint', {
              number: selectHoldersWithData(holders, range, timeZone).length,
              total: holders.length,
              name: getDisplayName(holder),
            })}
          />
        )}
      </>
    );
    return (
      <ReportView
        header={header}
        controls={controls}
        type={type}
        range={range}
        holder={holder}
        exportHolders={exportsAllHolders ? holders : undefined}
        emptyRangeAction={{
          label: t('reports.emptyRange.action'),
          onPress: () => setRangeSelection('latestData'),
        }}
      />
    );
  }

  return (
    <HolderGate header={header} icon="document-text-outline">
      {renderReport}
    </HolderGate>
  );
}
