import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {BulletList} from '../../components/BulletList';
import {CardIllustration} from '../../components/CardIllustration';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import type {RootScreenProps} from '../../navigation/types';

const PRIVACY_STATEMENTS = ['local', 'network', 'sharing'] as const;
const CREDITS = [
  'outlines',
  'towns',
  'zones',
  'countryNames',
  'font',
  'icons',
  'translations',
] as const;

export function AboutScreen({navigation}: RootScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.about')} />}>
      <ScreenScrollView>
        <CardIllustration />
        <AppText variant="rowTitle" color="textMuted" align="center">
          {t('about.version', {version})}
        </AppText>
        <BulletList
          title={t('about.privacyTitle')}
          icon="lock-closed"
          iconColor="success"
          texts={PRIVACY_STATEMENTS.map(key => t(`about.privacy.${key}`))}
        />
        <BulletList
          title={t('about.creditsTitle')}
          icon="library-outline"
          iconColor="textMuted"
          texts={CREDITS.map(key => t(`about.credits.${key}`))}
        />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="code-slash" />}
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
