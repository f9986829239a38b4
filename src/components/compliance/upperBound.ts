import type {TFunction} from 'i18next';

/** Marks `value` as "at most" if the history behind it is incomplete. */
export function formatUpperBound(value: string, isIncomplete: boolean, t: TFunction): string {
  return isIncomplete ? t('dashboard.atMost', {value}) : value;
}
