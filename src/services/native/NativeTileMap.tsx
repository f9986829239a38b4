import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, Polyline} from 'react-native-maps';
import {AppText} from '../../components/AppText';
import {RADII, SPACING} from '../../theme/tokens';
import type {TileMapMarker, TileMapProps} from '../tileMap';

/** Apple Maps centres a custom marker on its coordinate; this makes Google Maps do the same. */
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function renderMarker(marker: TileMapMarker, onPress: (id: number) => void): ReactElement {
  const {id, coordinate, color, title, label, isSelected} = marker;
  return (
    <Marker
      // Android draws a marker once, so a marker whose appearance changes must be mounted again.
      key={`${id} ${color} ${label}`}
      tracksViewChanges={false}
      coordinate={coordinate}
      pinColor={color}
      title={title}
      anchor={label === null ? undefined : CENTER_ANCHOR}
      zIndex={isSelected ? 2 : Number(label !== null)}
      onPress={() => onPress(id)}>
      {label !== null && (
        <View collapsable={false} style={[styles.label, {backgroundColor: color}]}>
          <AppText variant="label" color="onStrong" allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      )}
    </Marker>
  );
}

/** Apple Maps on iOS and Google Maps on Android, for display only. */
export function NativeTileMap(props: TileMapProps): ReactElement {
  const {path, pathColor, markers, targetBounds, padding, isDark, isAnimated} = props;
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Google Maps throws if it must fit bounds before it has a size.
  const canFit = isReady && hasLayout;

  useEffect(() => {
    if (canFit) {
      mapRef.current?.fitToCoordinates(targetBounds, {
        animated: isAnimated && hasFittedRef.current,
      });
      hasFittedRef.current = true;
    }
  }, [canFit, targetBounds, isAnimated]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={{...padding, left: 0, right: 0}}
      rotateEnabled={false}
      pitchEnabled={false}
      // The toolbar opens Google's directions.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsReady(true)}
      // Before the first fit, the map reports the platform's default region.
      onRegionChangeComplete={region => hasFittedRef.current && props.onRegionChange(region)}>
      {path.length > 1 && <Polyline coordinates={path} strokeColor={pathColor} strokeWidth={4} />}
      {markers.map(marker => renderMarker(marker, props.onMarkerPress))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.chip,
  },
});
