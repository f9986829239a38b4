import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../redux/hooks';
import {enqueueFiles} from '../redux/importThunks';
import {useServices} from './useServices';

/** Sends files that other apps hand over to the import flow. */
export function useFileInbox(): void {
  const {fileInbox} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [deliveryCount, setDeliveryCount] = useState(0);

  useEffect(
    () =>
      fileInbox.subscribe(files => {
        dispatch(enqueueFiles(files));
        setDeliveryCount(count => count + 1);
      }),
    [dispatch, fileInbox],
  );

  // Launch files arrive during the mount, and the stack's own mount effect would undo a navigation.
  useEffect(() => {
    if (deliveryCount > 0) {
      navigation.navigate('Import', {opensPicker: false});
    }
  }, [deliveryCount, navigation]);
}
