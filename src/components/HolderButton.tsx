import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveHolder} from '../hooks/useActiveHolder';
import {getDisplayName} from '../timeline/cardHolder';
import {DropdownButton} from './DropdownButton';
import {HolderSwitcherSheet} from './holders/HolderSwitcherSheet';

/** Names the active card holder in a tab's header and opens the switcher. */
export function HolderButton(): ReactElement | null {
  const {t} = useTranslation();
  const holder = useActiveHolder();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  if (!holder) {
    return null;
  }
  const name = getDisplayName(holder);
  return (
    <>
      <DropdownButton
        value={name}
        label={t('common.switchHolder', {name})}
        onPress={() => setIsSwitcherOpen(true)}
      />
      {isSwitcherOpen && <HolderSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
