import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScreenScrollView} from './Screen';

interface Props {
  cause: 'loadFailed' | 'unexpected' | 'databaseFailure' | 'newerDatabase' | 'storageFull';
  onRetry: () => void;
}

/** Fills a `Screen`. */
export function ErrorState({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t(`errors.screen.${cause}.title`)}
        message={t(`errors.screen.${cause}.message`)}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScreenScrollView>
  );
}
