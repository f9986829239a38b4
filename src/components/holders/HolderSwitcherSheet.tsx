import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveHolder} from '../../hooks/useActiveHolder';
import {useGetCardHoldersQuery} from '../../redux/api';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import {getDisplayName} from '../../timeline/cardHolder';
import {OptionSheet} from '../OptionSheet';

export function HolderSwitcherSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: holders = []} = useGetCardHoldersQuery();
  return (
    <OptionSheet
      title={t('settings.cardHolders')}
      options={holders.map(holder => ({value: holder.id, label: getDisplayName(holder)}))}
      value={useActiveHolder()?.id ?? null}
      onChange={activeCardHolderId => dispatch(updateSettings({activeCardHolderId}))}
      onClose={onClose}
    />
  );
}
