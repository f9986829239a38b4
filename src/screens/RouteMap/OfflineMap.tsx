import {useLayoutEffect, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MAX_SCALE, zoomTransform} from '../../map/transform';
import {MapDrawing} from './MapDrawing';
import {useMapPalette} from './mapPalette';
import type {MapProps} from './mapProps';

/** Gestures move the finished drawing on the UI thread. It is drawn again when a gesture ends. */
export function OfflineMap({camera, onTransformChange, ...drawingProps}: MapProps): ReactElement {
  const palette = useMapPalette();
  const {transform} = camera;
  const liveTransform = useSharedValue(transform);

  useLayoutEffect(() => {
    if (!camera.isReported) {
      liveTransform.set(camera.transform);
    }
  }, [camera, liveTransform]);

  const gesture = useMemo(() => {
    function reportTransform(): void {
      'worklet';
      scheduleOnRN(onTransformChange, liveTransform.get());
    }
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        'worklet';
        const {scale, x, y} = liveTransform.get();
        liveTransform.set({scale, x: x + changeX, y: y + changeY});
      })
      .onEnd(reportTransform);
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({scaleChange, focalX, focalY}) => {
        'worklet';
        const focalPoint = {x: focalX, y: focalY};
        liveTransform.set(zoomTransform(liveTransform.get(), scaleChange, focalPoint, MAX_SCALE));
      })
      .onEnd(reportTransform);
    return Gesture.Simultaneous(pan, pinch);
  }, [liveTransform, onTransformChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.map, {backgroundColor: palette.water}]}>
        <MapDrawing
          // A new view shows the new drawing and its animated style in the same frame.
          key={`${transform.scale} ${transform.x} ${transform.y}`}
          {...drawingProps}
          transform={transform}
          liveTransform={liveTransform}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
});
