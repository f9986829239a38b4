import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {RADII, SPACING} from '../theme/tokens';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    padding: SPACING.margin,
    gap: SPACING.gap,
  },
}));
