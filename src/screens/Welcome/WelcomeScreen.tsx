import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardIllustration} from '../../components/CardIllustration';
import {DropdownButton} from '../../components/DropdownButton';
import {IconTile} from '../../components/IconTile';
import {LanguageSheet} from '../../components/LanguageSheet';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import {SPACING} from '../../theme/tokens';

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const languageName = useAppSelector(state => LANGUAGE_NAMES[state.settings.language]);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const header = (
    <View style={styles.header}>
      <DropdownButton
        icon="language"
        value={languageName}
        label={`${t('settings.language')}: ${languageName}`}
        onPress={() => setIsLanguageSheetOpen(true)}
      />
    </View>
  );

  // The button scrolls with the disclaimer, so that nobody accepts a text that is out of view.
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <CardIllustration />
          <AppText role="heading" variant="screenTitle" style={styles.title}>
            {t('welcome.title')}
          </AppText>
          <ListRow
            leading={<IconTile icon="speedometer-outline" />}
            title={t('welcome.featureLimits')}
          />
          <ListRow
            leading={<IconTile icon="lock-closed-outline" />}
            title={t('welcome.featureOffline')}
          />
        </View>
        <Card style={styles.disclaimer}>
          <AppText role="heading" variant="bodyStrong">
            {t('welcome.beforeStart')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('disclaimer.short')}
          </AppText>
          <ListRow
            title={t('welcome.readLimits')}
            titleColor="accent"
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </Card>
        <Button
          label={t('welcome.accept')}
          onPress={() => dispatch(updateSettings({isDisclaimerAccepted: true}))}
        />
      </ScreenScrollView>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.gap, flexDirection: 'row', justifyContent: 'flex-end'},
  introduction: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.small},
  title: {marginVertical: SPACING.gap},
  disclaimer: {gap: SPACING.tiny, paddingBottom: 0},
});
