import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING, TONES, type Tone} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says why there is nothing to show. */
  message: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({icon, tone = 'accent', title, message, children}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.circle, {backgroundColor: colors[TONES[tone].background]}]}>
        <Icon name={icon} size={32} color={TONES[tone].foreground} />
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  circle: {
    width: 72,
    height: 72,
    marginBottom: SPACING.small,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: {alignSelf: 'stretch', marginTop: SPACING.margin, gap: SPACING.small},
});
