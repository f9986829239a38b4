import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {getUnitRange} from '../../timeline/paging';
import type {LocalDate} from '../../timeline/types';

/** Opens the route map and the report of `date`. */
export function DayActions({date}: {date: LocalDate}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const range = getUnitRange('day', date);
  return (
    <>
      <IconButton
        icon="map-outline"
        label={t('common.routeMap')}
        onPress={() => navigation.navigate('RouteMap', {range})}
      />
      <IconButton
        icon="share-outline"
        label={t('day.openReport')}
        onPress={() => navigation.navigate('Report', {reportType: 'daily', range})}
      />
    </>
  );
}
