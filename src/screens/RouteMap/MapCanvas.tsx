import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path, Text, type TextProps} from 'react-native-svg';
import type {MapLabel, TownLabel} from '../../map/mapLabels';
import type {MapPaths} from '../../map/mapPaths';
import type {Box} from '../../map/types';
import {FONTS} from '../../theme/tokens';
import {useMapPalette} from './mapPalette';

const FONT_SIZE = 11;
/** From the middle of a line of text to its baseline. */
const BASELINE_OFFSET = 4;

function HaloText({text, x, y, ...textProps}: MapLabel & Omit<TextProps, 'x' | 'y'>): ReactElement {
  const palette = useMapPalette();
  const sharedProps = {...textProps, x, y: y + BASELINE_OFFSET, fontSize: FONT_SIZE};
  return (
    <>
      <Text {...sharedProps} stroke={palette.land} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...sharedProps}>{text}</Text>
    </>
  );
}

function TownName({text, x, y, textOffset, hasDot, isMajor}: TownLabel): ReactElement {
  const palette = useMapPalette();
  const color = isMajor ? palette.majorTownLabel : palette.townLabel;
  return (
    <>
      {hasDot && <Circle cx={x} cy={y} r={isMajor ? 2.5 : 1.75} fill={color} />}
      <HaloText
        text={text}
        x={x + textOffset}
        y={y}
        fill={color}
        fontFamily={isMajor ? FONTS.bold : FONTS.medium}
        textAnchor={textOffset > 0 ? 'start' : 'end'}
      />
    </>
  );
}

interface Props {
  /** In screen coordinates, like `paths` and the labels. */
  box: Box;
  paths: MapPaths;
  routeWidth: number;
  countries: MapLabel[];
  towns: TownLabel[];
}

export function MapCanvas({box, paths, routeWidth, countries, towns}: Props): ReactElement {
  const palette = useMapPalette();
  const {left, top} = box;
  const width = box.right - left;
  const height = box.bottom - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.canvas, {left, top}]}>
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={paths.land} fill={palette.land} stroke={palette.coast} strokeWidth={1} />
        <Path d={paths.borders} stroke={palette.border} strokeWidth={1} />
        <Path d={paths.route} stroke={palette.casing} strokeWidth={routeWidth * 2} />
        <Path d={paths.route} stroke={palette.route} strokeWidth={routeWidth} />
      </G>
      {countries.map(country => (
        <HaloText
          key={country.text}
          {...country}
          fill={palette.countryLabel}
          fontFamily={FONTS.bold}
          letterSpacing={1.4}
          textAnchor="middle"
        />
      ))}
      {towns.map(town => (
        <TownName key={`${town.x} ${town.y}`} {...town} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute'},
});
