import type {ReactElement} from 'react';
import type {Activity} from '../../card/types';
import {DetailRow} from '../../components/DetailRow';
import {ListGroup} from '../../components/ListGroup';
import {formatWarningTime} from '../../components/warnings/warningTexts';
import {useFormatter} from '../../hooks/useFormatter';
import {MAX_EXTENSION_COUNT, MAX_REDUCTION_COUNT} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {formatUpperBound} from '../../components/compliance/upperBound';

interface Props {
  status: ComplianceStatus;
  runningActivity: Activity | null;
}

/** The extensions and reductions left, and what the figures above are counted from. */
export function StatusDetails({status, runningActivity}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const {incomplete} = status;

  function formatCount(remaining: number, total: number, isIncomplete: boolean): string {
    const text = t('dashboard.details.countOfTotal', {remaining, total});
    return formatUpperBound(text, isIncomplete && remaining > 0, t);
  }

  return (
    <ListGroup>
      <DetailRow
        label={t('dashboard.details.extensionsLeft')}
        value={formatCount(
          status.extensionsLeftCount,
          MAX_EXTENSION_COUNT,
          incomplete.weeklyDriving,
        )}
      />
      <DetailRow
        label={t('dashboard.details.reductionsLeft')}
        value={formatCount(status.reductionsLeftCount, MAX_REDUCTION_COUNT, incomplete.weeklyRest)}
      />
      {status.openCompensations.length === 0 && (
        <DetailRow
          label={t('dashboard.compensation.label')}
          value={
            incomplete.compensation
              ? t('dashboard.compensation.noneRecorded')
              : t('dashboard.compensation.none')
          }
        />
      )}
      <DetailRow
        label={t('dashboard.details.weekStart')}
        value={formatWarningTime(status.weekStartTime, formatter)}
      />
      {runningActivity && (
        <DetailRow
          label={t('dashboard.details.runningActivity')}
          value={
            runningActivity === 'break'
              ? t('dashboard.details.breakOrRest')
              : t(`activities.${runningActivity}`)
          }
        />
      )}
    </ListGroup>
  );
}
