import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {DeleteDialog} from '../../components/DeleteDialog';
import {ExportSheet} from '../../components/ExportSheet';
import {ReminderList} from '../../components/holders/ReminderList';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {StackHeader} from '../../components/StackHeader';
import type {ImportedFile} from '../../database/importedFiles';
import {useFileExport} from '../../hooks/useFileExport';
import type {RootScreenProps} from '../../navigation/types';
import {useGetCardHoldersQuery} from '../../redux/api';
import {useDeleteCardHolderMutation, useGetImportedFilesQuery} from '../../redux/holdersApi';
import {useAppDispatch} from '../../redux/hooks';
import {exportOriginalFiles} from '../../redux/originalFileThunks';
import {updateSettings} from '../../redux/settingsSlice';
import {getDisplayName} from '../../timeline/cardHolder';
import {HolderDetails} from './HolderDetails';
import {ImportedFileRow} from './ImportedFileRow';
import {RenameDialog} from './RenameDialog';

const ALL_FILES_ID = 'allFiles';

export function CardHolderScreen({navigation, route}: RootScreenProps<'CardHolder'>): ReactElement {
  const {holderId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const holder = useGetCardHoldersQuery().data?.find(candidate => candidate.id === holderId);
  const filesQuery = useGetImportedFilesQuery(holderId);
  const [deleteCardHolder, deletion] = useDeleteCardHolderMutation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const exporter = useFileExport();
  const header = <StackHeader title={t('holders.title')} />;

  // The holder disappears while the screen slides away after a deletion.
  if (!holder) {
    return <Screen header={header}>{null}</Screen>;
  }

  function shareFiles(id: string, files: ImportedFile[]): void {
    exporter.start({
      id,
      createFiles: () => dispatch(exportOriginalFiles(files)),
      sharesAtOnce: true,
    });
  }

  function openDashboard(): void {
    dispatch(updateSettings({activeCardHolderId: holderId}));
    navigation.popTo('Tabs', {screen: 'Dashboard'});
  }

  async function confirmDeletion(): Promise<void> {
    const {error} = await deleteCardHolder(holderId);
    if (!error) {
      setOpenDialog(null);
      navigation.popTo('CardHolders');
    }
  }

  const details = (
    <>
      <HolderDetails holder={holder} />
      {holder.dataPeriod && <ReminderList holder={holder} />}
      <ListGroup>
        <ListRow
          leading={<IconTile icon="speedometer-outline" />}
          title={t('common.openDashboard')}
          onPress={openDashboard}
        />
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title={t('holders.rename')}
          onPress={() => setOpenDialog('rename')}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="error" />}
          title={t('holders.delete')}
          titleColor="error"
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      <SectionHeader title={t('holders.files')} />
    </>
  );

  return (
    <Screen header={header}>
      <QueryView query={filesQuery} skeletonHeights={[280, 170, 120]}>
        {files => (
          <CardList
            header={details}
            items={[...files].reverse()}
            getKey={file => file.id}
            renderRow={file => (
              <ImportedFileRow file={file} onShare={() => shareFiles(file.id, [file])} />
            )}
            footer={
              <>
                {files.length > 1 && (
                  <Button
                    variant="secondary"
                    icon="share-outline"
                    label={t('holders.shareAllFiles')}
                    isBusy={exporter.busyId === ALL_FILES_ID}
                    onPress={() => shareFiles(ALL_FILES_ID, files)}
                  />
                )}
                <AppText variant="caption" color="textMuted" align="center">
                  {t('holders.filesHint')}
                </AppText>
              </>
            }
          />
        )}
      </QueryView>
      <ExportSheet exporter={exporter} />
      {openDialog === 'rename' && (
        <RenameDialog holder={holder} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          title={t('holders.deleteTitle', {name: getDisplayName(holder)})}
          message={t('holders.deleteMessage')}
          confirmLabel={t('holders.deleteConfirm')}
          status={deletion}
          onConfirm={confirmDeletion}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Screen>
  );
}
