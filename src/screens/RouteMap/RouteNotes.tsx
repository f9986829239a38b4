import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import type {RouteView} from '../../database/views/loadRoute';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';

/** The countries of a route and what its card could not record. */
export function RouteNotes({
  countries,
  limitations,
}: Pick<RouteView, 'countries' | 'limitations'>): ReactElement {
  const {t} = useTranslation();
  const {formatCountry} = useFormatter();
  return (
    <View style={styles.notes}>
      {limitations.map(limitation => (
        <Banner
          key={limitation}
          tone="neutral"
          title={t(`map.limitations.${limitation}.title`)}
          message={t(`map.limitations.${limitation}.message`)}
        />
      ))}
      {countries.length > 0 && (
        <View style={styles.countries}>
          {countries.map(country => (
            <Chip key={country} label={formatCountry(country)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {gap: SPACING.small},
  countries: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
