import type {ReactElement} from 'react';
import type {CardEvent, EpochSecond, VehicleUse} from '../../card/types';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import type {DayView} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {getVehicleDistanceKm} from '../../timeline/records';
import {containsTime, convertSecondsToTime} from '../../timeline/time';
import type {Period} from '../../timeline/types';
import {joinDetails} from './dayDetailTexts';
import {PlaceList} from './PlaceList';

/** The start and the end, if it differs. They get dates if one is outside `dayPeriod`. */
function formatRecordTimes(
  {formatTime, formatDateTime}: Formatter,
  dayPeriod: Period,
  startSeconds: EpochSecond,
  endSeconds: EpochSecond | null,
): string {
  const times = [...new Set([startSeconds, endSeconds ?? startSeconds].map(convertSecondsToTime))];
  const isWithinDay = times.every(time => containsTime(dayPeriod, time));
  return times
    .map(time => (isWithinDay ? formatTime(time) : formatDateTime(time, 'dayMonth')))
    .join(' – ');
}

function VehicleRow({use, dayPeriod}: {use: VehicleUse; dayPeriod: Period}): ReactElement {
  const formatter = useFormatter();
  const {t, formatCountry, formatDistance} = formatter;
  return (
    <ListRow
      leading={<IconTile icon="bus-outline" />}
      title={use.registration || t('day.vehicles.noRegistration')}
      subtitle={joinDetails([
        formatRecordTimes(formatter, dayPeriod, use.firstUseSeconds, use.lastUseSeconds),
        use.lastUseSeconds === null ? t('day.vehicles.stillInserted') : null,
        use.registrationNation && formatCountry(use.registrationNation),
      ])}
      figure={formatDistance(getVehicleDistanceKm(use))}
    />
  );
}

/** The day's vehicles, places and countries. */
export function DayRecords({day}: {day: DayView}): ReactElement {
  const {t} = useFormatter();
  return (
    <>
      <SectionHeader title={t('day.sections.vehicles')} />
      {day.vehicleUses.length > 0 ? (
        <ListGroup>
          {day.vehicleUses.map((use, index) => (
            <VehicleRow key={index} use={use} dayPeriod={day.summary.period} />
          ))}
        </ListGroup>
      ) : (
        <Banner
          tone="neutral"
          message={day.hasVehicleCoverage ? t('day.vehicles.none') : t('day.vehicles.notCovered')}
        />
      )}
      <SectionHeader title={t('day.sections.places')} />
      {day.places.length > 0 ? (
        <PlaceList places={day.places} countries={day.countries} />
      ) : (
        <Banner
          tone="neutral"
          message={day.hasPlaceCoverage ? t('day.places.none') : t('day.places.notCovered')}
        />
      )}
    </>
  );
}

export function DayEvents({day}: {day: DayView}): ReactElement {
  const formatter = useFormatter();
  const {t, formatEventCode} = formatter;
  const describeEvent = (event: CardEvent): string =>
    joinDetails([
      t(`day.eventKinds.${event.kind}`),
      formatRecordTimes(formatter, day.summary.period, event.beginSeconds, event.endSeconds),
      event.vehicleRegistration,
    ]);
  return (
    <ListGroup>
      {day.events.map((event, index) => (
        <ListRow
          key={index}
          leading={
            <IconTile
              tone="caution"
              icon={event.kind === 'fault' ? 'construct-outline' : 'flash-outline'}
            />
          }
          title={formatEventCode(event.code)}
          subtitle={describeEvent(event)}
        />
      ))}
    </ListGroup>
  );
}
