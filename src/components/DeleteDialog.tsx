import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {Dialog} from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The state of the mutation that `onConfirm` starts. */
  status: {isLoading: boolean; isError: boolean};
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteDialog({
  title,
  message,
  confirmLabel,
  status,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {status.isError && <Banner tone="error" message={t('errors.deleteFailed')} />}
      <Button variant="danger" label={confirmLabel} isBusy={status.isLoading} onPress={onConfirm} />
      <Button
        variant="neutral"
        label={t('common.cancel')}
        isDisabled={status.isLoading}
        onPress={onClose}
      />
    </Dialog>
  );
}
