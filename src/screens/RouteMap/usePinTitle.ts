import {useTranslation} from 'react-i18next';
import type {Place} from '../../card/types';
import {useFormatter} from '../../hooks/useFormatter';
import {getCrossingText} from '../../map/pinLabels';
import type {Pin} from '../../map/pins';
import {convertSecondsToTime} from '../../timeline/time';

/** Returns a function that gives a pin's accessible name. */
export function usePinTitle(places: readonly Place[]): (pin: Pin) => string {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  return pin => {
    const codes = getCrossingText(pin, places);
    if (codes !== null) {
      return t('map.crossingPin', {codes});
    }
    if (pin.locationCount > 1) {
      return t('map.pinGroup', {count: pin.locationCount});
    }
    const {type, timeSeconds} = places[pin.anchor.placeIndex];
    return `${t(`placeTypes.${type}`)} · ${formatDateTime(convertSecondsToTime(timeSeconds), 'dayMonth')}`;
  };
}
