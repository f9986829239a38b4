import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {TabHeader} from '../../components/TabHeader';
import {useAppSelector} from '../../redux/hooks';
import {DataSettings} from './DataSettings';
import {DisplaySettings} from './DisplaySettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedSettings = useAppSelector(state => state.device.hasUnsavedSettings);
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <ScreenScrollView>
        {hasUnsavedSettings && <Banner tone="error" message={t('settings.unsaved')} />}
        <SectionHeader title={t('settings.display')} />
        <DisplaySettings />
        <SectionHeader title={t('settings.data')} />
        <DataSettings />
        <SectionHeader title={t('settings.app')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" />}
            title={t('settings.disclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            leading={<IconTile icon="information-circle-outline" />}
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
