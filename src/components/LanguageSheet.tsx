import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES} from '../i18n/languages';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {updateSettings} from '../redux/settingsSlice';
import {OptionSheet} from './OptionSheet';

const OPTIONS = LANGUAGES.map(language => ({value: language, label: LANGUAGE_NAMES[language]}));

export function LanguageSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(state => state.settings.language);
  return (
    <OptionSheet
      title={t('settings.language')}
      options={OPTIONS}
      value={currentLanguage}
      onChange={language => dispatch(updateSettings({language}))}
      onClose={onClose}
    />
  );
}
