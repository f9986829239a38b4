import type {ReactElement} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import type {Compensation} from '../../rules/restTypes';
import {Banner} from '../Banner';
import {formatWarningTime} from '../warnings/warningTexts';

/** One banner per reduced weekly rest that is not repaid, with the safe deadline first. */
export function CompensationList({compensations}: {compensations: Compensation[]}): ReactElement {
  const formatter = useFormatter();
  const {t, formatDuration} = formatter;

  function formatMessage({deadlineTime, safeDeadlineTime}: Compensation): string {
    const message = t('dashboard.compensation.message', {
      time: formatWarningTime(safeDeadlineTime, formatter),
    });
    if (deadlineTime === safeDeadlineTime) {
      return message;
    }
    const time = formatWarningTime(deadlineTime, formatter);
    return `${message} ${t('dashboard.compensation.laterDeadline', {time})}`;
  }

  return (
    <>
      {compensations.map(compensation => (
        <Banner
          key={compensation.reducedRest.startTime}
          tone="caution"
          icon="hourglass-outline"
          title={t('dashboard.compensation.title', {
            duration: formatDuration(compensation.owedMinutes),
          })}
          message={formatMessage(compensation)}
        />
      ))}
    </>
  );
}
