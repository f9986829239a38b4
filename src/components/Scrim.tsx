import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';

/** Dims the app behind a sheet or dialog. Screen readers use the overlay's own close button. */
export function Scrim({onPress}: {onPress?: () => void}): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
    />
  );
}
