import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {markResultsSeen} from '../../redux/importSlice';
import {pickAndImportFiles} from '../../redux/importThunks';
import {updateSettings} from '../../redux/settingsSlice';
import {listResultHolderIds} from '../../transfer/results';
import type {FileResult} from '../../transfer/types';
import {BatchList} from './BatchList';
import {ImportActions} from './ImportActions';
import {ImportIntroduction} from './ImportIntroduction';
import {ResultSheet} from './ResultSheet';
import {SingleFileProgress} from './SingleFileProgress';

export function ImportScreen({navigation, route}: RootScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const results = useAppSelector(state => state.import.results);
  const fileCount = useAppSelector(state => state.import.fileCount);
  const isIdle = useAppSelector(state => state.import.batchStatus === 'idle');
  const hasUnseenResults = useAppSelector(state => state.import.hasUnseenResults);
  const [selectedResult, setSelectedResult] = useState<FileResult | null>(null);
  const isBatch = fileCount > 1;

  function chooseFiles(): void {
    setSelectedResult(null);
    dispatch(pickAndImportFiles());
  }

  /** Shows the holder of `shownResults` if they have exactly one. */
  function openDashboard(shownResults: FileResult[]): void {
    const holderIds = listResultHolderIds(shownResults);
    if (holderIds.length === 1) {
      dispatch(updateSettings({activeCardHolderId: holderIds[0]}));
    }
    setSelectedResult(null);
    navigation.popTo('Tabs', {screen: 'Dashboard'});
  }

  // A batch that ended while the user was elsewhere is shown in place of the picker.
  const handleMount = useEffectEvent(() => {
    if (route.params.opensPicker && !(hasUnseenResults && results.length > 0)) {
      chooseFiles();
    }
  });
  useEffect(() => handleMount(), []);

  useEffect(() => {
    if (hasUnseenResults && isFocused) {
      setSelectedResult(isBatch ? null : (results.at(0) ?? null));
      dispatch(markResultsSeen());
    }
  }, [dispatch, hasUnseenResults, isBatch, isFocused, results]);

  const holderCount = listResultHolderIds(results).length;
  // After several drivers' files, the next question is who needs attention.
  const nextStep =
    holderCount > 1
      ? {label: t('settings.cardHolders'), onPress: () => navigation.replace('CardHolders')}
      : {label: t('common.openDashboard'), onPress: () => openDashboard(results)};
  const footer = (
    <ImportActions
      nextStep={isBatch && holderCount > 0 ? nextStep : undefined}
      onChooseFiles={chooseFiles}
    />
  );
  return (
    <Screen header={<StackHeader title={t('import.title')} />} footer={footer}>
      {isBatch && <BatchList results={results} onSelect={isIdle ? setSelectedResult : undefined} />}
      {!isBatch && !isIdle && <SingleFileProgress />}
      {!isBatch && isIdle && (
        <ImportIntroduction lastResult={results.at(0)} onSelect={setSelectedResult} />
      )}
      {selectedResult && isIdle && (
        <ResultSheet
          result={selectedResult}
          onOpenDashboard={() => openDashboard([selectedResult])}
          onChooseFiles={chooseFiles}
          onClose={() => setSelectedResult(null)}
        />
      )}
    </Screen>
  );
}
