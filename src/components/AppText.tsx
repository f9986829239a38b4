import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {TYPOGRAPHY, type ColorName, type TextVariant} from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums']},
});
