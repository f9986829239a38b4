import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {DARK_COLORS, SPACING, type ColorName} from '../theme/tokens';
import {ActivityIcon} from './ActivityIcon';
import {AppText} from './AppText';

/** A working day, as colours and relative lengths. */
const STRIP_PARTS: [ColorName, number][] = [
  ['rest', 3],
  ['work', 1],
  ['driving', 5],
  ['rest', 1],
  ['driving', 4],
  ['availability', 1],
  ['rest', 3],
];

/** The drawing of a driver card on the welcome, empty and import screens. */
export function CardIllustration(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.topRow}>
        <View style={styles.chip} />
        <ActivityIcon category="driving" size={30} color="onStrongAccent" />
      </View>
      <View style={styles.strip}>
        {STRIP_PARTS.map(([color, flex], index) => (
          <View
            key={index}
            style={[styles.stripPart, {flex, backgroundColor: DARK_COLORS[color]}]}
          />
        ))}
      </View>
      <AppText variant="bodyStrong" color="onStrong" maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    alignSelf: 'center',
    width: 240,
    height: 150,
    marginVertical: SPACING.large,
    padding: 18,
    borderRadius: 18,
    backgroundColor: colors.overviewCard,
    justifyContent: 'space-between',
    transform: [{rotate: '-5deg'}],
    boxShadow: `0 14px 24px ${colors.shadow}`,
  },
  topRow: {flexDirection: 'row', justifyContent: 'space-between'},
  chip: {width: 40, height: 30, borderRadius: 6, backgroundColor: DARK_COLORS.caution},
  strip: {flexDirection: 'row', gap: 2, marginTop: SPACING.gap},
  stripPart: {height: 14, borderRadius: 4},
}));
