import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {ScreenScrollView} from './Screen';

interface Props {
  icon: IconName;
  cause: 'noHolder' | 'noDays';
}

/** Fills a `Screen` that has nothing to show until a card is imported. */
export function NoCardData({icon, cause}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={icon}
        title={t(`empty.${cause}.title`)}
        message={t(`empty.${cause}.message`)}>
        <Button
          icon="add"
          label={t('common.importFile')}
          onPress={() => navigation.navigate('Import', {opensPicker: true})}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
