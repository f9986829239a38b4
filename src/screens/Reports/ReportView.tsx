import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import type {HolderWithData} from '../../components/HolderGate';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetReportSourceQuery} from '../../redux/reportsApi';
import {buildReport} from '../../reports/buildReport';
import {selectHoldersWithData} from '../../reports/ranges';
import type {ReportType} from '../../reports/types';
import {getPeriodRange} from '../../timeline/localDates';
import type {CardHolder, DateRange} from '../../timeline/types';
import {ExportActions} from './ExportActions';
import {ReportSummary} from './PreviewSummaries';
import {ReportPreview} from './ReportPreview';

interface Props {
  header: ReactNode;
  /** Shown above the preview. */
  controls?: ReactNode;
  type: ReportType;
  range: DateRange;
  /** The card holder of the preview. */
  holder: HolderWithData;
  /** The card holders of an export. Default: `holder`. */
  exportHolders?: CardHolder[];
  /** The next step that an empty range offers. */
  emptyRangeAction: {label: string; onPress: () => void};
}

/** A report's preview in each of its states, above the export buttons. */
export function ReportView(props: Props): ReactElement {
  const {header, controls, type, range, holder, exportHolders = [holder], emptyRangeAction} = props;
  const formatter = useFormatter();
  const {t, timeZone} = formatter;
  const navigation = useNavigation();
  const query = useGetReportSourceQuery({holderId: holder.id, range, timeZone});
  const source = query.currentData;
  const report = useMemo(
    () => (source ? buildReport(type, source, formatter) : null),
    [type, source, formatter],
  );

  if (query.isError) {
    return (
      <Screen header={header}>
        <ErrorState cause="loadFailed" onRetry={query.refetch} />
      </Screen>
    );
  }

  const holders = selectHoldersWithData(exportHolders, range, timeZone);
  const dataDates = formatter.formatDateRange(getPeriodRange(holder.dataPeriod, timeZone));
  return (
    <Screen header={header} footer={<ExportActions request={{type, holders, range, formatter}} />}>
      <ReportPreview report={report}>
        {controls}
        {source === undefined && <Skeleton cardHeights={[150, 280]} />}
        {source === null && (
          <EmptyState
            icon="calendar-clear-outline"
            title={t('reports.emptyRange.title')}
            message={t('reports.emptyRange.message', {dates: dataDates})}>
            <Button variant="secondary" {...emptyRangeAction} />
          </EmptyState>
        )}
        {report && <ReportSummary report={report} />}
        {report && (
          <ListGroup>
            <ListRow
              leading={<IconTile icon="map-outline" />}
              title={t('common.routeMap')}
              onPress={() => navigation.navigate('RouteMap', {range: report.range})}
            />
          </ListGroup>
        )}
      </ReportPreview>
    </Screen>
  );
}
