import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteDialog} from '../../components/DeleteDialog';
import {deleteAllData} from '../../redux/deleteAllData';
import {useAppDispatch} from '../../redux/hooks';

export function DeleteAllDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [status, setStatus] = useState({isLoading: false, isError: false});

  async function confirmDeletion(): Promise<void> {
    setStatus({isLoading: true, isError: false});
    try {
      await dispatch(deleteAllData());
      onClose();
      navigation.navigate('Tabs', {screen: 'Dashboard'});
    } catch {
      setStatus({isLoading: false, isError: true});
    }
  }

  return (
    <DeleteDialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('settings.deleteAllConfirm')}
      status={status}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
