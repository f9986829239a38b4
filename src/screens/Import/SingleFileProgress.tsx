import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardIllustration} from '../../components/CardIllustration';
import {ScreenScrollView} from '../../components/Screen';
import {useAppSelector} from '../../redux/hooks';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

export function SingleFileProgress(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const fileName = useAppSelector(state => state.import.currentFileName);
  return (
    <ScreenScrollView>
      <CardIllustration />
      <View
        accessible
        role="progressbar"
        aria-label={t('import.progress.single')}
        style={styles.status}>
        <AppText variant="headline" align="center">
          {t('import.progress.single')}
        </AppText>
        <AppText color="textMuted" align="center">
          {fileName}
        </AppText>
        <ActivityIndicator size="large" color={colors.accent} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  status: {gap: SPACING.small},
});
