import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/tokens';

interface Props {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({fraction, color = 'driving'}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.border, overflow: 'hidden'},
  fill: {height: 6, borderRadius: 3},
}));
