import {useMemo, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {formatWarningSummary, formatWarningTitle} from '../../components/warnings/warningTexts';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import type {DrivingPlan} from '../../rules/planTypes';
import type {Timeline} from '../../timeline/types';
import {evaluatePlan} from './restPlan';
import {ScheduleCard} from './ScheduleCard';

interface Props extends DrivingPlan {
  timeline: Timeline;
}

/** The arrival, the projected warnings and the lawful schedule of a planned stretch. */
export function PlanResultView({timeline, startTime, drivingMinutes}: Props): ReactElement {
  const formatter = useFormatter();
  const {t, formatRelativeTime} = formatter;
  const currentTime = useCurrentTime();
  const result = useMemo(
    () => evaluatePlan(timeline, {startTime, drivingMinutes}),
    [timeline, startTime, drivingMinutes],
  );
  const {warnings, schedule, stopCount} = result;
  return (
    <>
      <Banner
        tone="accent"
        icon="flag"
        title={t('planner.arrival', {time: formatRelativeTime(schedule.arrivalTime, currentTime)})}
        message={stopCount === 0 ? t('planner.noStops') : t('planner.stops', {count: stopCount})}
      />
      {warnings.length > 0 && (
        <>
          <SectionHeader title={t('planner.projectedWarnings')} />
          <ListGroup>
            {warnings.map(warning => (
              <ListRow
                key={warning.id}
                leading={<IconTile icon="alert-circle" tone="error" />}
                title={formatWarningTitle(warning, formatter)}
                subtitle={formatWarningSummary(warning, formatter)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title={t('planner.schedule')} />
      <ScheduleCard result={result} />
    </>
  );
}
