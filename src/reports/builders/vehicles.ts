import type {VehicleUse} from '../../card/types';
import type {Formatter} from '../../i18n/formatter';
import {getLocalDate} from '../../timeline/localDates';
import {getVehicleDistanceKm} from '../../timeline/records';
import {containsTime, convertSecondsToTime} from '../../timeline/time';
import {listCoverageNotes} from '../notes';
import {createRowsWithTotal, groupItems, sumKnownValues, type ColumnDefinition} from '../tables';
import type {ReportContent, ReportSource} from '../types';

function getFirstUseTime(use: VehicleUse): number {
  return convertSecondsToTime(use.firstUseSeconds);
}

function sumDistances(uses: VehicleUse[]): number | null {
  return sumKnownValues(uses.map(getVehicleDistanceKm));
}

function countDays(uses: VehicleUse[], timeZone: string): number {
  return new Set(uses.map(use => getLocalDate(getFirstUseTime(use), timeZone))).size;
}

function createUseColumns({t}: Formatter): ColumnDefinition<VehicleUse>[] {
  return [
    {
      type: 'text',
      label: t('reports.columns.vehicle'),
      role: 'title',
      getValue: use => use.registration || null,
    },
    {
      type: 'dateTime',
      label: t('reports.columns.start'),
      getValue: getFirstUseTime,
    },
    {
      type: 'dateTime',
      label: t('reports.columns.end'),
      getValue: use =>
        use.lastUseSeconds === null ? null : convertSecondsToTime(use.lastUseSeconds),
    },
    {
      type: 'distance',
      label: t('reports.columns.odometerStart'),
      getValue: use => use.odometerBeginKm,
    },
    {type: 'distance', label: t('reports.columns.odometerEnd'), getValue: use => use.odometerEndKm},
    {
      type: 'distance',
      label: t('totals.distance'),
      role: 'figure',
      isSummed: true,
      getValue: getVehicleDistanceKm,
    },
  ];
}

/** Each item is all the uses of one vehicle. */
function createVehicleColumns(formatter: Formatter): ColumnDefinition<VehicleUse[]>[] {
  const {t, timeZone, formatCountry} = formatter;
  return [
    {
      type: 'text',
      label: t('reports.columns.vehicle'),
      role: 'title',
      getValue: ([use]) => use.registration || null,
    },
    {
      type: 'text',
      label: t('reports.columns.country'),
      role: 'subtitle',
      getValue: ([use]) => formatCountry(use.registrationNation),
    },
    {
      type: 'text',
      label: t('reports.columns.vin'),
      getValue: uses => uses.find(use => use.vin)?.vin ?? null,
    },
    {
      type: 'integer',
      label: t('reports.columns.days'),
      getValue: uses => countDays(uses, timeZone),
    },
    {type: 'bar', label: '', getValue: sumDistances},
    {
      type: 'distance',
      label: t('totals.distance'),
      role: 'figure',
      isSummed: true,
      getValue: sumDistances,
    },
  ];
}

export function buildVehiclesReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t, timeZone} = formatter;
  // A use counts where it starts, so that consecutive reports do not both hold its distance.
  const uses = source.history.vehicleUses.filter(use =>
    containsTime(source.period, getFirstUseTime(use)),
  );
  const vehicles = [
    ...groupItems(uses, use => `${use.registrationNation} ${use.registration}`).values(),
  ];
  const columns = createUseColumns(formatter);
  const vehicleColumns = createVehicleColumns(formatter);
  return {
    figures: [
      {label: t('reports.columns.vehicles'), cell: {type: 'integer', value: vehicles.length}},
      {label: t('reports.columns.days'), cell: {type: 'integer', value: countDays(uses, timeZone)}},
      {label: t('totals.distance'), cell: {type: 'distance', value: sumDistances(uses)}},
    ],
    notes: [
      ...listCoverageNotes(source, 'vehicles', formatter),
      {tone: 'neutral', text: t('reports.vehicles.method')},
    ],
    overview: {
      title: t('reports.tables.byVehicle'),
      columns: vehicleColumns,
      ...createRowsWithTotal(vehicleColumns, vehicles, formatter),
    },
    columns,
    sections: [
      {title: t('reports.tables.vehicleUses'), ...createRowsWithTotal(columns, uses, formatter)},
    ],
  };
}
