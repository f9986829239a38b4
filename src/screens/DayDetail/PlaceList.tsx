import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRegionName} from '../../card/nations';
import type {NationCode, Place, PlaceType} from '../../card/types';
import {Chip} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlaceNamer} from '../../hooks/usePlaceNamer';
import {SPACING} from '../../theme/tokens';
import {convertSecondsToTime} from '../../timeline/time';
import {joinDetails} from './dayDetailTexts';

const ICON_BY_PLACE_TYPE: Record<PlaceType, IconName> = {
  begin: 'play-outline',
  end: 'stop-outline',
  border: 'flag-outline',
  load: 'cube-outline',
  unload: 'cube-outline',
  loadUnload: 'cube-outline',
  position: 'location-outline',
};

function PlaceRow({place, name}: {place: Place; name: string | null}): ReactElement {
  const {t, formatCountry, formatDistance, formatTime} = useFormatter();
  const {type, country, countryLeft, odometerKm} = place;
  const countryText =
    type === 'border'
      ? `${formatCountry(countryLeft)} → ${formatCountry(country)}`
      : country && formatCountry(country);
  return (
    <ListRow
      leading={<IconTile icon={ICON_BY_PLACE_TYPE[type]} />}
      title={t(`placeTypes.${type}`)}
      subtitle={[
        joinDetails([countryText, getRegionName(place.regionCode), name]),
        odometerKm !== null && t('day.places.odometer', {distance: formatDistance(odometerKm)}),
      ]
        .filter(Boolean)
        .join('\n')}
      figure={formatTime(convertSecondsToTime(place.timeSeconds))}
    />
  );
}

/** Separate from `PlaceRow`, so that only a place with coordinates loads the town data. */
function NamedPlaceRow({place}: {place: Place}): ReactElement {
  const getPlaceName = usePlaceNamer();
  return <PlaceRow place={place} name={getPlaceName(place)} />;
}

interface Props {
  places: Place[];
  countries: NationCode[];
}

export function PlaceList({places, countries}: Props): ReactElement {
  const {formatCountry} = useFormatter();
  return (
    <ListGroup>
      {countries.length > 0 && (
        <View style={styles.countries}>
          {countries.map(country => (
            <Chip key={country} label={formatCountry(country)} />
          ))}
        </View>
      )}
      {places.map((place, index) =>
        place.latitude === null ? (
          <PlaceRow key={index} place={place} name={null} />
        ) : (
          <NamedPlaceRow key={index} place={place} />
        ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  countries: {paddingVertical: SPACING.gap, flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
