import type {ReactElement} from 'react';
import {CompensationList} from '../../components/compliance/CompensationList';
import {DataAgeBanner} from '../../components/compliance/DataAgeBanner';
import {getOverviewVariant} from '../../components/compliance/overviewVariant';
import {HolderGate} from '../../components/HolderGate';
import {ReminderList} from '../../components/holders/ReminderList';
import {QueryView} from '../../components/QueryView';
import {Screen, ScreenScrollView} from '../../components/Screen';
import type {Dashboard} from '../../database/views/loadDashboard';
import {useActiveHolder} from '../../hooks/useActiveHolder';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetDashboardQuery} from '../../redux/dashboardApi';
import type {CardHolder} from '../../timeline/types';
import {DashboardHeader} from './DashboardHeader';
import {DrivingLeftCard} from './DrivingLeftCard';
import {EmptyHome} from './EmptyHome';
import {OutdatedOverviewCard} from './OutdatedOverviewCard';
import {OverviewCard} from './OverviewCard';
import {RecentDaysCard} from './RecentDaysCard';
import {RecentWarnings} from './RecentWarnings';
import {RestProgressCard} from './RestProgressCard';
import {StatusDetails} from './StatusDetails';

const SKELETON_HEIGHTS = [222, 276, 170];

interface ContentProps {
  holder: CardHolder;
  dashboard: Dashboard;
}

function DashboardContent({holder, dashboard}: ContentProps): ReactElement {
  const {status, runningActivity, recentDays, recentWarnings, lostPeriods} = dashboard;
  const variant = getOverviewVariant(status, useCurrentTime());
  const isOutdated = variant.kind === 'outdated';
  const restCard = status.restInProgress && (
    <RestProgressCard
      rest={status.restInProgress}
      dataEndTime={status.evaluationTime}
      isOutdated={isOutdated}
      isCardOut={runningActivity === 'unknown'}
    />
  );
  return (
    <ScreenScrollView>
      <DataAgeBanner dataEndTime={status.evaluationTime} />
      {isOutdated ? (
        <OutdatedOverviewCard status={status} />
      ) : (
        <OverviewCard status={status} variant={variant} />
      )}
      <CompensationList compensations={status.openCompensations} />
      {variant.kind === 'mustRest' && restCard}
      <DrivingLeftCard status={status} isOutdated={isOutdated} />
      {variant.kind !== 'mustRest' && restCard}
      <StatusDetails status={status} runningActivity={runningActivity} />
      <RecentDaysCard days={recentDays} lastImportTime={holder.lastImportTime} />
      <ReminderList holder={holder} />
      <RecentWarnings holderId={holder.id} warnings={recentWarnings} lostPeriods={lostPeriods} />
    </ScreenScrollView>
  );
}

function HolderDashboard({holder}: {holder: CardHolder}): ReactElement {
  const {timeZone} = useFormatter();
  const query = useGetDashboardQuery({holderId: holder.id, timeZone});
  return (
    <Screen header={<DashboardHeader holder={holder} />}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {dashboard => dashboard && <DashboardContent holder={holder} dashboard={dashboard} />}
      </QueryView>
    </Screen>
  );
}

export function DashboardScreen(): ReactElement {
  const activeHolder = useActiveHolder();
  if (!activeHolder) {
    return <EmptyHome />;
  }
  return (
    <HolderGate header={<DashboardHeader holder={activeHolder} />} icon="speedometer-outline">
      {holder => <HolderDashboard holder={holder} />}
    </HolderGate>
  );
}
