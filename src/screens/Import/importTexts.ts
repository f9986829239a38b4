import {MAX_CARD_FILE_BYTES} from '../../card/limits';
import type {CardDamage} from '../../card/types';
import type {Formatter} from '../../i18n/formatter';
import {
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
} from '../../transfer/limits';
import type {ImportError} from '../../transfer/types';

export interface Notice {
  title: string;
  message: string;
}

/** The placeholder values of every text that states a limit. */
export function formatLimits({
  formatNumber,
}: Formatter): Record<'cardSize' | 'archiveSize' | 'entryCount', string> {
  return {
    cardSize: formatNumber(MAX_CARD_FILE_BYTES / BYTES_PER_MEGABYTE),
    archiveSize: formatNumber(MAX_ARCHIVE_BYTES / BYTES_PER_MEGABYTE),
    entryCount: formatNumber(MAX_ARCHIVE_ENTRY_COUNT),
  };
}

export function describeImportError(formatter: Formatter, error: ImportError): Notice {
  const {t} = formatter;
  if (error.code === 'notDriverCard' || error.code === 'foreignFormat') {
    const kind = error.code === 'notDriverCard' ? error.fileKind : error.format;
    return {title: t('import.notDriverCard.title'), message: t(`import.notDriverCard.${kind}`)};
  }
  const code = error.code === 'newerDatabase' ? 'databaseFailure' : error.code;
  return {
    title: t(`import.errors.${code}.title`),
    message: t(`import.errors.${code}.message`, formatLimits(formatter)),
  };
}

/** The title says what is missing, and the message says why. */
export function describeDamage({t}: Formatter, {causes, missingParts}: CardDamage): Notice {
  const parts = missingParts.map(part => t(`import.damage.parts.${part}`)).join(', ');
  const causeTexts = causes.map(cause => t(`import.damage.causes.${cause}`));
  return {
    title: parts ? t('import.damage.incomplete', {parts}) : t('import.damage.nothingMissing'),
    message: [...causeTexts, t('import.damage.nextStep')].join(' '),
  };
}
