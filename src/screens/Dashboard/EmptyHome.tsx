import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardIllustration} from '../../components/CardIllustration';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SPACING} from '../../theme/tokens';

export function EmptyHome(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <CardIllustration />
          <AppText role="heading" variant="screenTitle" align="center">
            {t('empty.noHolder.title')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('emptyHome.message')}
          </AppText>
          <Button
            icon="add"
            label={t('common.importFile')}
            onPress={() => navigation.navigate('Import', {opensPicker: true})}
            style={styles.button}
          />
        </View>
        <SectionHeader title={t('emptyHome.helpTitle')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="card-outline" />}
            title={t('emptyHome.download.title')}
            subtitle={t('emptyHome.download.message')}
          />
          <ListRow
            leading={<IconTile icon="document-attach-outline" />}
            title={t('emptyHome.open.title')}
            subtitle={t('emptyHome.open.message')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {flexGrow: 1, justifyContent: 'center', gap: SPACING.small},
  button: {marginTop: SPACING.gap},
});
