import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {useRenameCardHolderMutation} from '../../redux/holdersApi';
import {getCardName, MAX_LABEL_LENGTH} from '../../timeline/cardHolder';
import type {CardHolder} from '../../timeline/types';

interface Props {
  holder: CardHolder;
  onClose: () => void;
}

export function RenameDialog({holder, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [label, setLabel] = useState(holder.label ?? '');
  const [renameCardHolder, {isLoading, isError}] = useRenameCardHolderMutation();

  async function saveLabel(): Promise<void> {
    const {error} = await renameCardHolder({holderId: holder.id, label});
    if (!error) {
      onClose();
    }
  }

  return (
    <Dialog title={t('holders.label')} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('holders.label')}
        placeholder={getCardName(holder)}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        // The dialog renders in a portal, one commit late, which would revert a controlled field.
        defaultValue={holder.label ?? ''}
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
      <AppText variant="caption" color="textMuted">
        {t('holders.labelHint')}
      </AppText>
      {isError && <Banner tone="error" message={t('errors.saveFailed')} />}
      <Button label={t('common.save')} isBusy={isLoading} onPress={saveLabel} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
