import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetCardHoldersQuery} from '../../redux/api';
import {useAppSelector} from '../../redux/hooks';
import {DeleteAllDialog} from './DeleteAllDialog';

export function DataSettings(): ReactElement {
  const {t, formatNumber, formatDateTime} = useFormatter();
  const navigation = useNavigation();
  const holderCount = useGetCardHoldersQuery().data?.length ?? 0;
  const lastBackupTime = useAppSelector(state => state.settings.lastBackupTime);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title={t('settings.cardHolders')}
          value={formatNumber(holderCount)}
          onPress={() => navigation.navigate('CardHolders')}
        />
        <ListRow
          leading={<IconTile icon="archive-outline" />}
          title={t('settings.backup')}
          subtitle={
            lastBackupTime === null
              ? t('settings.noBackup')
              : t('settings.lastBackup', {date: formatDateTime(lastBackupTime)})
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="error" />}
          title={t('settings.deleteAll')}
          titleColor="error"
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      <Banner tone="neutral" icon="phone-portrait-outline" message={t('settings.localOnly')} />
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
