import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {AppText} from './AppText';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => [...word].slice(0, 1));
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({name, size = 44}: {name: string; size?: number}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, borderRadius: size / 2}]}>
      <AppText
        variant={size > 52 ? 'headline' : 'bodyStrong'}
        color="accent"
        maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  avatar: {
    backgroundColor: colors.accentBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
