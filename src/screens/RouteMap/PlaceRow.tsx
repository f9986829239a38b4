import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getRegionName} from '../../card/nations';
import type {Place, PlaceType} from '../../card/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import type {usePlaceNamer} from '../../hooks/usePlaceNamer';
import {capitalizeText} from '../../i18n/formatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING, type Tone} from '../../theme/tokens';
import {getLocalDate} from '../../timeline/localDates';
import {convertSecondsToTime} from '../../timeline/time';
import {PLACE_ICONS} from './placeIcons';

const TONE_BY_TYPE: Record<PlaceType, Tone> = {
  begin: 'success',
  end: 'neutral',
  border: 'accent',
  load: 'caution',
  unload: 'caution',
  loadUnload: 'caution',
  position: 'neutral',
};

interface Props {
  places: Place[];
  index: number;
  namePlace: ReturnType<typeof usePlaceNamer>;
  isSelected?: boolean;
  /** Omitted where no map is shown. A place without a position cannot be selected. */
  onSelect?: (index: number) => void;
}

function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first place of each day is preceded by its date. */
function PlaceRowContent({places, index, namePlace, isSelected, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatCountry, formatDate, formatDistance, formatTime, timeZone} = useFormatter();
  const place = places[index];
  const {type, country, countryLeft, odometerKm} = place;
  const time = convertSecondsToTime(place.timeSeconds);
  const date = getLocalDate(time, timeZone);
  const startsDay =
    index === 0 ||
    getLocalDate(convertSecondsToTime(places[index - 1].timeSeconds), timeZone) !== date;
  const isCrossing = type === 'border';
  const hasPosition = place.latitude !== null;
  const placeName = namePlace(place);

  const title = isCrossing
    ? `${formatCountry(countryLeft)} › ${formatCountry(country)}`
    : joinParts([t(`placeTypes.${type}`), placeName]);
  const details = joinParts([
    isCrossing ? placeName : country && formatCountry(country),
    !hasPosition && getRegionName(place.regionCode),
    !hasPosition && !!onSelect && t('map.noPosition'),
    odometerKm !== null && t('day.places.odometer', {distance: formatDistance(odometerKm)}),
  ]);
  const content = (
    <>
      <IconTile icon={PLACE_ICONS[type]} tone={TONE_BY_TYPE[type]} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="bodyStrong" style={styles.time}>
            {formatTime(time)}
          </AppText>
        </View>
        {!!details && (
          <AppText variant="caption" color="textMuted">
            {capitalizeText(details)}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View>
      {startsDay && (
        <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.date}>
          {capitalizeText(formatDate(date, 'full'))}
        </AppText>
      )}
      {onSelect && hasPosition ? (
        <Touchable
          aria-selected={isSelected}
          onPress={() => onSelect(index)}
          style={[styles.row, isSelected && styles.selectedRow]}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </View>
  );
}

export const PlaceRow = memo(PlaceRowContent);

const useStyles = createStylesHook(colors => ({
  date: {paddingTop: SPACING.gap, paddingBottom: SPACING.tiny},
  row: {
    minHeight: 56,
    marginHorizontal: -SPACING.small,
    padding: SPACING.small,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  selectedRow: {backgroundColor: colors.accentBackground},
  text: {flex: 1, gap: 1},
  titleLine: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.small},
  time: {flexShrink: 0},
}));
