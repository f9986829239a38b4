import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {useFormatter} from '../../hooks/useFormatter';
import {expandBox} from '../../map/geometry';
import {layOutMapLabels} from '../../map/mapLabels';
import {buildMapPaths} from '../../map/mapPaths';
import {getCrossingText, layOutPins} from '../../map/pinLabels';
import {groupPins, type Pin} from '../../map/pins';
import {formatCrossingCodes} from '../../map/route';
import {getWorldBox, type Transform} from '../../map/transform';
import {MapCanvas} from './MapCanvas';
import {MapPin, MapPinLabel} from './MapPin';
import type {MapProps} from './mapProps';
import {usePinTitle} from './usePinTitle';

/** In dp: what is drawn beyond each edge for a pan. Android holds the canvas as one bitmap. */
const OVERSCAN = 120;
/** A longer route repeats its roads, and is drawn thinner to keep the trips apart. */
const DENSE_ROUTE_POINT_COUNT = 120;

interface Props extends Pick<MapProps, 'route' | 'size' | 'selectedPlaceIndex' | 'onPinPress'> {
  /** The transform at which the map is drawn. */
  transform: Transform;
  /** The transform that a gesture has reached. The finished drawing is moved and scaled to it. */
  liveTransform: SharedValue<Transform>;
}

export function MapDrawing(props: Props): ReactElement {
  const {route, transform, liveTransform, selectedPlaceIndex, onPinPress} = props;
  const {width, height} = props.size;
  const {t} = useTranslation();
  const {formatCountry, formatNumber} = useFormatter();
  const getPinTitle = usePinTitle(route.places);

  const canvasBox = useMemo(
    () => expandBox({left: 0, top: 0, right: width, bottom: height}, OVERSCAN),
    [width, height],
  );
  const paths = useMemo(
    () => buildMapPaths(route, transform, canvasBox),
    [route, transform, canvasBox],
  );

  function getLabelText(pin: Pin): string | null {
    const {placeIndex, kind} = pin.anchor;
    if (placeIndex !== selectedPlaceIndex) {
      return getCrossingText(pin, route.places);
    }
    return kind === 'border'
      ? formatCrossingCodes(route.places[placeIndex])
      : getPinTitle({...pin, points: [pin.anchor], locationCount: 1});
  }
  const worldBox = getWorldBox(transform, canvasBox);
  const {pins, occupiedBoxes} = layOutPins(
    groupPins(route.points, transform.scale, worldBox, selectedPlaceIndex),
    transform,
    getLabelText,
  );
  const labels = layOutMapLabels({
    transform,
    canvasBox,
    occupiedBoxes,
    getCountryName: formatCountry,
  });
  // The most important pin comes last, so that it is on top.
  const stackedPins = [...pins].reverse();

  const gestureStyle = useAnimatedStyle(() => {
    const live = liveTransform.get();
    const ratio = live.scale / transform.scale;
    // A view is scaled about its centre, and the transforms about the top left corner.
    const translateX = live.x - ratio * transform.x + ((ratio - 1) * width) / 2;
    const translateY = live.y - ratio * transform.y + ((ratio - 1) * height) / 2;
    return {transform: [{translateX}, {translateY}, {scale: ratio}]};
  }, [liveTransform, transform, width, height]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, gestureStyle]}>
      <View
        accessible
        role="img"
        aria-label={t('map.summary', {
          positionCount: formatNumber(route.points.length),
          crossingCount: formatNumber(route.crossingCount),
        })}
        style={StyleSheet.absoluteFill}>
        <MapCanvas
          box={canvasBox}
          paths={paths}
          routeWidth={route.points.length > DENSE_ROUTE_POINT_COUNT ? 1.75 : 3.5}
          {...labels}
        />
      </View>
      {stackedPins.map(pin => (
        <MapPin
          key={pin.anchor.placeIndex}
          pin={pin}
          title={getPinTitle(pin)}
          isSelected={pin.anchor.placeIndex === selectedPlaceIndex}
          onPress={() => onPinPress(pin)}
        />
      ))}
      {stackedPins.map(pin => (
        <MapPinLabel key={pin.anchor.placeIndex} pin={pin} />
      ))}
    </Animated.View>
  );
}
