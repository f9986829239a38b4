import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveHolder} from '../../hooks/useActiveHolder';
import {useRankedHolders} from '../../hooks/useRankedHolders';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import {Button} from '../Button';
import {SearchSheet} from '../SearchSheet';
import {HolderRow} from './HolderRow';

export function HolderSwitcherSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeHolder = useActiveHolder();
  const [searchText, setSearchText] = useState('');
  const {matches, totalCount, attentionCount} = useRankedHolders(searchText);

  function selectHolder(activeCardHolderId: string): void {
    onClose();
    dispatch(updateSettings({activeCardHolderId}));
  }

  function openImport(): void {
    onClose();
    navigation.navigate('Import', {opensPicker: true});
  }

  return (
    <SearchSheet
      title={t('settings.cardHolders')}
      subtitle={t('holders.attention', {attentionCount, totalCount})}
      searchLabel={t('holders.search')}
      onSearch={setSearchText}
      items={matches}
      getKey={entry => entry.holder.id}
      renderItem={({item}) => (
        <HolderRow
          entry={item}
          isChecked={item.holder.id === activeHolder?.id}
          onPress={() => selectHolder(item.holder.id)}
        />
      )}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('holders.importFiles')}
          onPress={openImport}
        />
      }
      onClose={onClose}
    />
  );
}
