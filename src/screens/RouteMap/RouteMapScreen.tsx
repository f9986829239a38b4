import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HolderGate} from '../../components/HolderGate';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useFormatter} from '../../hooks/useFormatter';
import type {RootScreenProps} from '../../navigation/types';
import {useGetRouteQuery} from '../../redux/routeApi';
import type {CardHolder, DateRange} from '../../timeline/types';
import {CountryList} from './CountryList';
import {RouteMap} from './RouteMap';

const SKELETON_HEIGHTS = [360, 56, 56, 56];

interface Props {
  holder: CardHolder;
  range: DateRange;
  header: ReactElement;
}

function RouteContent({holder, range, header}: Props): ReactElement {
  const {timeZone} = useFormatter();
  const {id: holderId, generation, version} = holder;
  const query = useGetRouteQuery({holderId, generation, version, range, timeZone});
  if (!query.isError && query.currentData?.points.length) {
    // An import can add places, and a selection is an index into them.
    return <RouteMap key={query.currentData.places.length} route={query.currentData} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {route => <CountryList route={route} />}
      </QueryView>
    </Screen>
  );
}

export function RouteMapScreen({route}: RootScreenProps<'RouteMap'>): ReactElement {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatter();
  const {range} = route.params;
  const header = <StackHeader title={t('map.title')} subtitle={formatDateRange(range)} />;
  return (
    <HolderGate header={header} icon="map-outline">
      {holder => <RouteContent holder={holder} range={range} header={header} />}
    </HolderGate>
  );
}
