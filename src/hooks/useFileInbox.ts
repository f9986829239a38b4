import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch} from '../redux/hooks';
import {enqueueFiles} from '../redux/importThunks';
import {useServices} from './useServices';

/** Sends files that other apps hand over to the import flow. */
export function useFileInbox(): void {
  const {fileInbox} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(
    () =>
      fileInbox.subscribe(files => {
        dispatch(enqueueFiles(files));
        navigation.navigate('Import', {opensPicker: false});
      }),
    [dispatch, fileInbox, navigation],
  );
}
