import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useScreenContentStyle} from '../../components/Screen';
import type {RouteView} from '../../database/views/loadRoute';
import {usePlaceNamer} from '../../hooks/usePlaceNamer';
import {SPACING} from '../../theme/tokens';
import {NetworkNotice} from './NetworkNotice';
import {PlaceRow} from './PlaceRow';
import {RouteNotes} from './RouteNotes';

/** Replaces the map for a route without positions: says why, and lists the recorded countries. */
export function CountryList({route}: {route: RouteView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const namePlace = usePlaceNamer();
  const [cause, ...otherLimitations] = route.limitations;
  return (
    <FlatList
      data={route.places}
      contentContainerStyle={useScreenContentStyle()}
      renderItem={({index}) => (
        <PlaceRow places={route.places} index={index} namePlace={namePlace} />
      )}
      ListHeaderComponent={
        <View>
          <EmptyState
            icon="map-outline"
            title={t(`map.limitations.${cause}.title`)}
            message={t(`map.limitations.${cause}.message`)}
          />
          {route.places.length > 0 && (
            <RouteNotes countries={route.countries} limitations={otherLimitations} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <AppText color="textMuted" align="center">
            {t('map.noPlaces')}
          </AppText>
          <Button
            variant="secondary"
            label={t('map.chooseOtherDates')}
            onPress={navigation.goBack}
          />
        </View>
      }
      ListFooterComponent={<NetworkNotice kind="noMap" />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  empty: {gap: SPACING.margin},
  footer: {paddingTop: SPACING.large, alignItems: 'center'},
});
