import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {
  formatNextAction,
  formatPastAllowance,
  listLimitNotes,
} from '../../components/compliance/limitNotes';
import {describeRestDeadlines} from '../../components/compliance/restDeadlines';
import {ActivityTile, IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import {FULL_BREAK_MINUTES} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {RequirementRow} from './RequirementRow';

/** Says so if driving ends before the next break, which would otherwise look like the limit. */
function EarlierLimitBanner({status}: {status: ComplianceStatus}): ReactElement | null {
  const formatter = useFormatter();
  const {t, formatRelativeTime} = formatter;
  const currentTime = useCurrentTime();
  const {evaluationTime, drivingAllowedMinutes, drivingResumeTime, drivingLimit} = status;
  if (drivingResumeTime !== null) {
    return (
      <Banner
        tone="caution"
        title={t('dashboard.overview.noDrivingLeft')}
        message={t('planner.resumeTime', {
          time: formatRelativeTime(drivingResumeTime, currentTime),
        })}
      />
    );
  }
  if (drivingLimit === 'continuousDriving') {
    return null;
  }
  return (
    <Banner
      tone="caution"
      title={t('planner.stopTime', {
        time: formatRelativeTime(evaluationTime + drivingAllowedMinutes, currentTime),
      })}
      message={formatNextAction(status, formatter)}
    />
  );
}

interface Props {
  status: ComplianceStatus;
  isOutdated: boolean;
}

/** The next break, daily rest and weekly rest, each with its latest start and its length. */
export function RequirementList({status, isOutdated}: Props): ReactElement {
  const formatter = useFormatter();
  const {t, formatRelativeTime} = formatter;
  const currentTime = useCurrentTime();
  const breakTime = status.evaluationTime + status.continuousDriving.remainingMinutes;
  const notes = listLimitNotes(status, formatter);
  return (
    <>
      {isOutdated ? (
        <Banner
          tone="neutral"
          title={formatPastAllowance(status, formatter)}
          message={t('planner.outdated')}
        />
      ) : (
        <EarlierLimitBanner status={status} />
      )}
      <ListGroup>
        <RequirementRow
          leading={<ActivityTile category="break" />}
          label={breakTime < currentTime ? t('planner.breakWasDue') : t('planner.nextBreak')}
          timeText={capitalizeText(formatRelativeTime(breakTime, currentTime))}
          lengthText={
            status.requiredBreakMinutes === FULL_BREAK_MINUTES
              ? t('planner.fullBreak')
              : t('planner.secondBreakPart')
          }
          badge={null}
          isOutdated={isOutdated}
        />
        {describeRestDeadlines(status, currentTime, formatter).map(({kind, icon, ...texts}) => (
          <RequirementRow
            key={kind}
            leading={<IconTile icon={icon} tone="success" />}
            isOutdated={isOutdated}
            {...texts}
          />
        ))}
      </ListGroup>
      {!isOutdated && notes.length > 0 && <Banner tone="neutral" message={notes.join(' ')} />}
    </>
  );
}
