import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function NoMatches(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('empty.noMatches.title')}
      message={t('empty.noMatches.message')}
    />
  );
}
