import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {RADII, SPACING, TONES, type Tone} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_BY_TONE: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  caution: 'warning',
  error: 'alert-circle',
};

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

/** A tinted notice. With `onPress` it shows a chevron. */
export function Banner({tone, title, message, icon, onPress}: Props): ReactElement {
  const {colors} = useTheme();
  const style = [styles.banner, {backgroundColor: colors[TONES[tone].background]}];
  const content = (
    <>
      <Icon name={icon ?? ICON_BY_TONE[tone]} size={22} color={TONES[tone].foreground} />
      <View style={styles.text}>
        {!!title && <AppText variant="bodyStrong">{title}</AppText>}
        {!!message && (
          <AppText variant="caption" color={title ? 'textMuted' : 'text'}>
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  text: {flex: 1, gap: 1},
});
