import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {CompensationList} from '../../components/compliance/CompensationList';
import {DataAgeBanner} from '../../components/compliance/DataAgeBanner';
import {getDataAge, getOverviewVariant} from '../../components/compliance/overviewVariant';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {MAX_CONTINUOUS_DRIVING_MINUTES} from '../../rules/limits';
import type {EpochMinute, Timeline} from '../../timeline/types';
import {AssumptionCard} from './AssumptionCard';
import {DurationStepper} from './DurationStepper';
import {PlanResultView} from './PlanResultView';
import {RequirementList} from './RequirementList';
import {getAssumedState, getInitialAssumedActivity, getRecordedState} from './restPlan';
import {StartTimeRow} from './StartTimeRow';

export function Planner({recordedTimeline}: {recordedTimeline: Timeline}): ReactElement {
  const {t} = useTranslation();
  const currentTime = useCurrentTime();
  const [assumesDriving, setAssumesDriving] = useState(false);
  const [activity, setActivity] = useState(getInitialAssumedActivity(recordedTimeline));
  const [drivingMinutes, setDrivingMinutes] = useState(MAX_CONTINUOUS_DRIVING_MINUTES);
  const [chosenStartTime, setChosenStartTime] = useState<EpochMinute | null>(null);
  // A schedule of several days takes longer than a frame, and the stepper must not wait for it.
  const deferredDrivingMinutes = useDeferredValue(drivingMinutes);

  const {timeline, status} = useMemo(
    () =>
      assumesDriving
        ? getAssumedState(recordedTimeline, activity, currentTime)
        : getRecordedState(recordedTimeline),
    [assumesDriving, recordedTimeline, activity, currentTime],
  );
  const {dataEndTime} = recordedTimeline;
  const dataAge = getDataAge(dataEndTime, currentTime);
  const isOutdated = getOverviewVariant(status, currentTime).kind === 'outdated';
  const earliestTime = status.evaluationTime;
  const startTime = Math.max(earliestTime, chosenStartTime ?? earliestTime);

  return (
    <ScreenScrollView>
      <DataAgeBanner dataEndTime={dataEndTime} />
      <AssumptionCard
        isEnabled={assumesDriving}
        activity={activity}
        hasTimeSinceDataEnd={currentTime > dataEndTime}
        onToggle={setAssumesDriving}
        onActivityChange={setActivity}
      />
      {dataAge === 'stale' && assumesDriving && (
        <Banner tone="caution" message={t('planner.assumedStale')} />
      )}
      <RequirementList status={status} isOutdated={isOutdated} />
      <CompensationList compensations={status.openCompensations} />
      <SectionHeader title={t('planner.plannedDriving')} />
      <ListGroup>
        <DurationStepper minutes={drivingMinutes} onChange={setDrivingMinutes} />
        <StartTimeRow
          startTime={startTime}
          earliestTime={earliestTime}
          onChange={setChosenStartTime}
        />
        {startTime > earliestTime && (
          <ListRow
            title={t('planner.resetStart')}
            titleColor="accent"
            trailing={null}
            onPress={() => setChosenStartTime(null)}
          />
        )}
      </ListGroup>
      <PlanResultView
        timeline={timeline}
        startTime={startTime}
        drivingMinutes={deferredDrivingMinutes}
      />
    </ScreenScrollView>
  );
}
