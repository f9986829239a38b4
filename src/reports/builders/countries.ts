import {getRegionName} from '../../card/nations';
import type {NationCode, Place} from '../../card/types';
import type {Formatter} from '../../i18n/formatter';
import {getLocalDate} from '../../timeline/localDates';
import {listCountries} from '../../timeline/records';
import {convertSecondsToTime} from '../../timeline/time';
import {listCoverageNotes} from '../notes';
import {createRows, type ColumnDefinition} from '../tables';
import type {ReportContent, ReportSource} from '../types';

interface CountryVisits {
  country: NationCode;
  /** The times of the records that name the country, ascending. */
  times: number[];
  dayCount: number;
  entryCount: number;
}

function summarizeVisits(country: NationCode, places: Place[], timeZone: string): CountryVisits {
  const times = places
    .filter(place => place.country === country || place.countryLeft === country)
    .map(place => convertSecondsToTime(place.timeSeconds));
  return {
    country,
    times,
    dayCount: new Set(times.map(time => getLocalDate(time, timeZone))).size,
    entryCount: places.filter(place => place.type === 'border' && place.country === country).length,
  };
}

function createCountryColumns({t, formatCountry}: Formatter): ColumnDefinition<CountryVisits>[] {
  return [
    {
      type: 'text',
      label: t('reports.columns.country'),
      role: 'title',
      getValue: ({country}) => formatCountry(country),
    },
    {type: 'dateTime', label: t('reports.columns.firstRecord'), getValue: ({times}) => times[0]},
    {
      type: 'dateTime',
      label: t('reports.columns.lastRecord'),
      getValue: ({times}) => times[times.length - 1],
    },
    {type: 'integer', label: t('reports.columns.entries'), getValue: visits => visits.entryCount},
    {type: 'bar', label: '', getValue: visits => visits.dayCount},
    {type: 'integer', label: t('reports.columns.days'), getValue: visits => visits.dayCount},
  ];
}

function createPlaceColumns({t, formatCountry}: Formatter): ColumnDefinition<Place>[] {
  return [
    {
      type: 'dateTime',
      label: t('reports.columns.time'),
      role: 'subtitle',
      getValue: place => convertSecondsToTime(place.timeSeconds),
    },
    {
      type: 'text',
      label: t('reports.columns.kind'),
      role: 'subtitle',
      getValue: place => t(`placeTypes.${place.type}`),
    },
    {
      type: 'text',
      label: t('reports.columns.country'),
      role: 'title',
      getValue: place => formatCountry(place.country),
    },
    {
      type: 'text',
      label: t('reports.columns.region'),
      role: 'subtitle',
      getValue: place => (place.country === 'ES' && getRegionName(place.regionCode)) || '',
    },
    {
      type: 'text',
      label: t('reports.columns.countryLeft'),
      getValue: place => (place.type === 'border' ? formatCountry(place.countryLeft) : ''),
    },
    {type: 'distance', label: t('reports.columns.odometer'), getValue: place => place.odometerKm},
  ];
}

export function buildCountriesReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t, timeZone} = formatter;
  const places = source.history.places.filter(
    ({type}) => type === 'begin' || type === 'end' || type === 'border',
  );
  const visits = listCountries(places).map(country => summarizeVisits(country, places, timeZone));
  const crossingCount = places.filter(place => place.type === 'border').length;
  const recordsCrossings = source.holder.version === 2;

  const notes = listCoverageNotes(source, 'places', formatter);
  if (!recordsCrossings) {
    notes.push({tone: 'neutral', text: t('reports.countries.noCrossings')});
  }
  notes.push({tone: 'neutral', text: t('reports.countries.method')});

  const columns = createPlaceColumns(formatter);
  const countryColumns = createCountryColumns(formatter);
  return {
    figures: [
      {label: t('reports.columns.countries'), cell: {type: 'integer', value: visits.length}},
      {
        label: t('reports.countries.crossings'),
        cell: {
          type: 'integer',
          value: recordsCrossings || crossingCount > 0 ? crossingCount : null,
        },
      },
    ],
    notes,
    overview: {
      title: t('reports.tables.byCountry'),
      columns: countryColumns,
      rows: createRows(countryColumns, visits),
    },
    columns,
    sections: [{title: t('reports.tables.places'), rows: createRows(columns, places)}],
  };
}
