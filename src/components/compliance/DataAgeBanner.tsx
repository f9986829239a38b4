import type {ReactElement} from 'react';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import type {EpochMinute} from '../../timeline/types';
import {Banner} from '../Banner';
import {getDataAge} from './overviewVariant';

interface Props {
  dataEndTime: EpochMinute;
}

/** Warns of data that is over 24 h old or ahead of the clock. */
export function DataAgeBanner({dataEndTime}: Props): ReactElement | null {
  const {t, formatDateTime} = useFormatter();
  const dataAge = getDataAge(dataEndTime, useCurrentTime());
  if (dataAge === 'recent') {
    return null;
  }
  return (
    <Banner
      tone="caution"
      title={t(`dashboard.${dataAge}.title`)}
      message={t(`dashboard.${dataAge}.message`, {time: formatDateTime(dataEndTime)})}
    />
  );
}
