import type {ReactElement} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import type {RuleNotice} from '../../rules/warningTypes';
import {Banner} from '../Banner';
import {formatWarningPeriod} from './warningTexts';

/** One neutral banner per notice. The parent sets the gap between them. */
export function NoticeList({notices}: {notices: RuleNotice[]}): ReactElement {
  const formatter = useFormatter();
  const {t, formatDuration} = formatter;
  return (
    <>
      {notices.map(({id, kind, period, unknownMinutes}) => (
        <Banner
          key={id}
          tone="neutral"
          title={t(`warnings.notice.${kind}`)}
          message={t('warnings.notice.message', {
            period: formatWarningPeriod(period, formatter),
            duration: formatDuration(unknownMinutes),
          })}
        />
      ))}
    </>
  );
}
