/** Reads an imported card back from the database, in the shape of a `NAME.expected.json` file. */
import type {Place, VehicleUse} from '../../src/card/types';
import {listCardHolders} from '../../src/database/cardHolders';
import {listDayRecords, type DayRecord} from '../../src/database/dayRecords';
import {listImportedFiles} from '../../src/database/importedFiles';
import {loadHistory} from '../../src/database/loadHistory';
import type {SqlDatabase} from '../../src/services/types';
import {getLocalDate} from '../../src/timeline/localDates';
import {MINUTES_PER_DAY} from '../../src/timeline/time';
import {summarizeDays} from '../../src/timeline/totals';
import type {History} from '../../src/timeline/types';
import {ALL_TIME} from '../support/times';

function formatSeconds(seconds: number | null) {
  return seconds === null ? null : new Date(seconds * 1000).toISOString().replace('.000', '');
}

function roundCoordinate(degrees: number | null) {
  return degrees === null ? null : Number(degrees.toFixed(5));
}

function describeDay(history: History, record: DayRecord) {
  const date = getLocalDate(record.epochDay * MINUTES_PER_DAY, 'UTC');
  const [{totals}] = summarizeDays(history, {firstDate: date, lastDate: date}, 'UTC');
  return {
    date,
    presenceCounter: record.presenceCounter,
    distanceKm: totals.distanceKm,
    drivingMinutes: totals.minutes.driving,
    workMinutes: totals.minutes.work,
    availabilityMinutes: totals.minutes.availability,
    breakMinutes: totals.minutes.break + totals.minutes.rest,
    unknownMinutes: totals.minutes.unknown,
  };
}

function describeVehicleUse(use: VehicleUse) {
  return {
    firstUse: formatSeconds(use.firstUseSeconds),
    lastUse: formatSeconds(use.lastUseSeconds),
    odoBeginKm: use.odometerBeginKm,
    odoEndKm: use.odometerEndKm,
    registrationNation: use.registrationNation,
    registration: use.registration,
    vin: use.vin,
  };
}

function describePosition(place: Place) {
  return {
    time: formatSeconds(place.timeSeconds),
    lat: roundCoordinate(place.latitude),
    lon: roundCoordinate(place.longitude),
    odometerKm: place.odometerKm,
  };
}

function describePlace(place: Place) {
  const {type, country, regionCode} = place;
  return {...describePosition(place), type, country, region: regionCode ?? 0};
}

function describeCrossing(place: Place) {
  return {
    ...describePosition(place),
    countryLeft: place.countryLeft,
    countryEntered: place.country,
  };
}

function describeNewest<T>(records: T[], describeRecord: (record: T) => object) {
  return records.length === 0 ? null : describeRecord(records[records.length - 1]);
}

export async function describeStoredCard(database: SqlDatabase) {
  const [holder] = await listCardHolders(database);
  const [file] = await listImportedFiles(database, holder.id);
  const history = await loadHistory(database, holder.id, ALL_TIME);
  const days = (await listDayRecords(database, holder.id, ALL_TIME)).map(record =>
    describeDay(history, record),
  );
  const filterPlaces = (...types: Place['type'][]) =>
    history.places.filter(place => types.includes(place.type));

  return {
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
    status: file.damage ? 'partial' : 'ok',
    generation: holder.generation,
    cardNumber: holder.cardNumber,
    surname: holder.surname,
    firstNames: holder.firstNames,
    issuingNation: holder.issuingNation,
    firstDate: days.at(0)?.date ?? null,
    lastDate: days.at(-1)?.date ?? null,
    dataEndTime: holder.dataPeriod && formatSeconds(holder.dataPeriod.endTime * 60),
    dayCount: days.length,
    vehicleUseCount: history.vehicleUses.length,
    placeCount: filterPlaces('begin', 'end').length,
    eventCount: history.events.filter(event => event.kind === 'event').length,
    faultCount: history.events.filter(event => event.kind === 'fault').length,
    gnssPositionCount: filterPlaces('position').length,
    borderCrossingCount: filterPlaces('border').length,
    loadUnloadCount: filterPlaces('load', 'unload', 'loadUnload').length,
    newestVehicleUse: describeNewest(history.vehicleUses, describeVehicleUse),
    newestPlace: describeNewest(filterPlaces('begin', 'end'), describePlace),
    newestGnssPosition: describeNewest(filterPlaces('position'), describePosition),
    newestBorderCrossing: describeNewest(filterPlaces('border'), describeCrossing),
    days,
  };
}
