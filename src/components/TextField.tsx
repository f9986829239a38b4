import type {ComponentType, ReactElement} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {FONTS, RADII, SPACING} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

interface Props extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  icon?: IconName;
  /** Inside a sheet, pass `SheetTextInput` so that the sheet avoids the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({label, icon, Input = TextInput, ...inputProps}: Props): ReactElement {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <View style={styles.field}>
      {icon && <Icon name={icon} color="textMuted" />}
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.button,
    backgroundColor: colors.neutralBackground,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
}));
