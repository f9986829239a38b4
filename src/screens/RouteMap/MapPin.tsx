import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {PIN_LABEL_HEIGHT, PIN_LABEL_OFFSET, type PositionedPin} from '../../map/pinLabels';
import type {PointKind} from '../../map/route';
import {applyOpacity, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {PIN_COLORS, useMapPalette} from './mapPalette';
import {PLACE_ICONS} from './placeIcons';

const LABEL_ROW_WIDTH = 280;
const POINTER_SIZE = 8;
/** These keep their icon when they stand for a group. Other groups show their count. */
const LANDMARK_KINDS: PointKind[] = ['origin', 'destination', 'border'];

interface Props {
  pin: PositionedPin;
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

function PinSymbol({pin, isSelected}: Pick<Props, 'pin' | 'isSelected'>): ReactElement {
  const palette = useMapPalette();
  const {kind} = pin.anchor;
  const color = palette[PIN_COLORS[kind]];
  const isGroup = pin.locationCount > 1 && !isSelected;
  const discColors = {backgroundColor: color, borderColor: palette.casing};
  if (kind === 'position' && !isSelected) {
    return <View style={[styles.dot, {backgroundColor: palette.casing, borderColor: color}]} />;
  }
  if ((kind === 'begin' || kind === 'end') && !isSelected && !isGroup) {
    return <View style={[styles.stop, discColors]} />;
  }
  return (
    <View style={[styles.disc, discColors]}>
      {isGroup && !LANDMARK_KINDS.includes(kind) ? (
        <AppText variant="label" allowFontScaling={false} style={{color: palette.onPin}}>
          {pin.locationCount}
        </AppText>
      ) : (
        <Ionicons aria-hidden name={PLACE_ICONS[kind]} size={11} color={palette.onPin} />
      )}
    </View>
  );
}

export function MapPin({pin, title, isSelected, onPress}: Props): ReactElement {
  const palette = useMapPalette();
  const haloColor = applyOpacity(palette.route, 0.3);
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.target,
        {left: pin.x, top: pin.y},
        isSelected && {backgroundColor: haloColor},
      ]}>
      <PinSymbol pin={pin} isSelected={isSelected} />
    </Touchable>
  );
}

/** The pin's name already says what this shows, so screen readers skip it. */
export function MapPinLabel({pin}: Pick<Props, 'pin'>): ReactElement | null {
  const palette = useMapPalette();
  if (!pin.label) {
    return null;
  }
  const direction = pin.label.side === 'above' ? -1 : 1;
  const backgroundColor = palette.borderPin;
  const pointerTop = (PIN_LABEL_HEIGHT - POINTER_SIZE - direction * (PIN_LABEL_HEIGHT - 2)) / 2;
  return (
    <View
      aria-hidden
      style={[styles.labelRow, {left: pin.x, top: pin.y + direction * PIN_LABEL_OFFSET}]}>
      <View style={[styles.pointer, {backgroundColor, top: pointerTop}]} />
      <View style={[styles.label, {backgroundColor}]}>
        <AppText variant="label" allowFontScaling={false} style={{color: palette.onPin}}>
          {pin.label.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {width: 11, height: 11, borderRadius: 6, borderWidth: 2.5},
  stop: {width: 16, height: 16, borderRadius: 8, borderWidth: 2},
  disc: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: 2,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelRow: {
    position: 'absolute',
    width: LABEL_ROW_WIDTH,
    marginLeft: -LABEL_ROW_WIDTH / 2,
    marginTop: -PIN_LABEL_HEIGHT / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    height: PIN_LABEL_HEIGHT,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.chip,
    justifyContent: 'center',
  },
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    transform: [{rotate: '45deg'}],
  },
});
