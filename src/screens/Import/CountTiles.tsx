import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING, type ColorName} from '../../theme/tokens';

export interface CountTile {
  count: number;
  label: string;
  color?: ColorName;
}

/** Tiles wrap once they would be narrower than `minWidth` at the current font scale. */
export function CountTiles({
  tiles,
  minWidth,
}: {
  tiles: CountTile[];
  minWidth: number;
}): ReactElement {
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {tiles.map(({count, label, color}, index) => (
        <View
          key={index}
          accessible
          aria-label={`${formatNumber(count)} ${label}`}
          style={[styles.tile, {flexBasis}]}>
          <AppText variant="headline" color={color}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.button,
    backgroundColor: colors.background,
    alignItems: 'center',
  },
}));
