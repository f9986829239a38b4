import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {RADII, SPACING, TONES, type Tone} from '../theme/tokens';
import {AppText} from './AppText';

export function Chip({label, tone = 'accent'}: {label: string; tone?: Tone}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors[TONES[tone].background]}]}>
      <AppText variant="label" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
});
