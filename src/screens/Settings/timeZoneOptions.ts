import moment from 'moment-timezone';
import {NATION_CODES} from '../../card/nations';
import {getTimeZoneCity, type Formatter} from '../../i18n/formatter';
import {getUtcOffsetMinutes} from '../../timeline/localDates';
import type {EpochMinute} from '../../timeline/types';

export interface TimeZoneOption {
  /** Null follows the device. */
  timeZone: string | null;
  title: string;
  region: string;
}

/** The names of the tachograph countries in each zone, such as Spain for `Atlantic/Canary`. */
function getCountryNamesByZone({formatCountry}: Formatter): Map<string, string[]> {
  const namesByZone = new Map<string, string[]>();
  for (const code of Object.values(NATION_CODES)) {
    for (const timeZone of moment.tz.zonesForCountry(code) ?? []) {
      namesByZone.set(timeZone, [...(namesByZone.get(timeZone) ?? []), formatCountry(code)]);
    }
  }
  return namesByZone;
}

/** UTC, then Europe, then the rest of the world. Zone aliases are left out. */
export function listTimeZoneOptions(formatter: Formatter): TimeZoneOption[] {
  const namesByZone = getCountryNamesByZone(formatter);
  const zones = [
    ...new Set(moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code))),
  ].sort();
  const isEuropean = (timeZone: string): boolean => timeZone.startsWith('Europe/');
  const options = [...zones.filter(isEuropean), ...zones.filter(zone => !isEuropean(zone))].map(
    timeZone => ({
      timeZone,
      title: getTimeZoneCity(timeZone),
      region: namesByZone.get(timeZone)?.join(', ') ?? timeZone,
    }),
  );
  return [
    {timeZone: 'UTC', title: 'UTC', region: formatter.t('settings.utcDescription')},
    ...options,
  ];
}

/** `UTC+01:00`. */
export function formatUtcOffset(timeZone: string, time: EpochMinute): string {
  return moment.utc().utcOffset(getUtcOffsetMinutes(time, timeZone)).format('[UTC]Z');
}
