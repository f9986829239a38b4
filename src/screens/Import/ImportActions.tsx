import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {cancelImport} from '../../redux/importThunks';

interface Props {
  /** Omitted unless the screen lists a batch with a card holder. */
  nextStep?: {label: string; onPress: () => void};
  onChooseFiles: () => void;
}

export function ImportActions({nextStep, onChooseFiles}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const batchStatus = useAppSelector(state => state.import.batchStatus);
  const pickerStatus = useAppSelector(state => state.import.pickerStatus);

  if (batchStatus !== 'idle') {
    return (
      <Button
        variant="neutral"
        label={t('common.cancel')}
        isBusy={batchStatus === 'cancelling'}
        onPress={() => dispatch(cancelImport())}
      />
    );
  }
  return (
    <>
      {pickerStatus === 'failed' && <Banner tone="error" message={t('import.pickerFailed')} />}
      {nextStep && <Button {...nextStep} />}
      <Button
        variant={nextStep ? 'secondary' : 'primary'}
        icon="folder-open-outline"
        label={nextStep ? t('import.importMore') : t('import.chooseFiles')}
        isBusy={pickerStatus === 'open'}
        onPress={onChooseFiles}
      />
    </>
  );
}
