import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HolderGate, type HolderWithData} from '../../components/HolderGate';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetLatestTimelineQuery} from '../../redux/dashboardApi';
import {Planner} from './Planner';

const SKELETON_HEIGHTS = [60, 190, 190];

function HolderPlanner({holder}: {holder: HolderWithData}): ReactElement {
  const {t, formatRelativeTime} = useFormatter();
  const time = formatRelativeTime(holder.dataPeriod.endTime, useCurrentTime());
  const query = useGetLatestTimelineQuery({holderId: holder.id});
  return (
    <Screen
      header={<StackHeader title={t('planner.title')} subtitle={t('dashboard.dataEnd', {time})} />}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {timeline => timeline && <Planner recordedTimeline={timeline} />}
      </QueryView>
    </Screen>
  );
}

export function RestPlannerScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <HolderGate header={<StackHeader title={t('planner.title')} />} icon="moon-outline">
      {holder => <HolderPlanner holder={holder} />}
    </HolderGate>
  );
}
