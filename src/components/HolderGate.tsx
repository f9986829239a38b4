import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveHolder} from '../hooks/useActiveHolder';
import type {CardHolder, Period} from '../timeline/types';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {Screen, ScreenScrollView} from './Screen';

export type HolderWithData = CardHolder & {dataPeriod: Period};

export function hasData(holder: CardHolder): holder is HolderWithData {
  return holder.dataPeriod !== null;
}

interface Props {
  /** The header and icon of the empty state. */
  header: ReactNode;
  icon: IconName;
  children: (holder: HolderWithData) => ReactNode;
}

/**
 * Renders a screen for the active card holder, or an empty state that offers Import. A switch of
 * holder remounts the screen, so that no state or data of the previous holder remains.
 */
export function HolderGate({header, icon, children}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const holder = useActiveHolder();
  if (holder && hasData(holder)) {
    return <Fragment key={holder.id}>{children(holder)}</Fragment>;
  }
  const state = holder ? 'noDays' : 'noHolder';
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <EmptyState
          icon={icon}
          title={t(`empty.${state}.title`)}
          message={t(`empty.${state}.message`)}>
          <Button
            icon="add"
            label={t('common.importFile')}
            onPress={() => navigation.navigate('Import', {opensPicker: true})}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
