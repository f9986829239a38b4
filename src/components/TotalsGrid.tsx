import type {ReactElement} from 'react';
import {useFormatter} from '../hooks/useFormatter';
import {ACTIVITY_CATEGORIES, type Totals} from '../timeline/totals';
import {ActivityIcon} from './ActivityIcon';
import {FigureGrid} from './FigureGrid';
import {Icon} from './Icon';

/** Each activity's total and the distance. Unknown time appears only if there is some. */
export function TotalsGrid({totals}: {totals: Totals}): ReactElement {
  const {t, formatDuration, formatDistance} = useFormatter();
  const durations = ACTIVITY_CATEGORIES.filter(
    category => category !== 'unknown' || totals.minutes.unknown > 0,
  ).map(category => ({
    icon: <ActivityIcon category={category} size={14} />,
    label: t(`totals.${category}`),
    value: formatDuration(totals.minutes[category]),
  }));
  const distance = {
    icon: <Icon name="navigate-outline" size={14} color="textMuted" />,
    label: t('totals.distance'),
    value: formatDistance(totals.distanceKm),
  };
  return <FigureGrid figures={[...durations, distance]} />;
}
