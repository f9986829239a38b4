import type {ReactElement} from 'react';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {DetailRow} from '../../components/DetailRow';
import {ActivityTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import type {RestInProgress} from '../../rules/types';
import type {EpochMinute} from '../../timeline/types';

interface Props {
  rest: RestInProgress;
  dataEndTime: EpochMinute;
  isOutdated: boolean;
}

/** When the rest that ran at the data end becomes a full break, daily rest and weekly rest. */
export function RestProgressCard({rest, dataEndTime, isOutdated}: Props): ReactElement {
  const {t, formatRelativeTime} = useFormatter();
  const currentTime = useCurrentTime();
  const milestones: [string, EpochMinute | null][] = [
    [t('dashboard.rest.fullBreak'), rest.fullBreakTime],
    [t('restKinds.daily.reduced'), rest.reducedDailyRestTime],
    [t('restKinds.daily.regular'), rest.regularDailyRestTime],
    [t('restKinds.weekly.reduced'), rest.reducedWeeklyRestTime],
    [t('restKinds.weekly.regular'), rest.regularWeeklyRestTime],
  ];
  return (
    <ListGroup>
      <ListRow
        leading={<ActivityTile category="rest" />}
        title={isOutdated ? t('dashboard.rest.pastTitle') : t('dashboard.rest.title')}
        subtitle={t('dashboard.rest.message', {
          time: formatRelativeTime(rest.startTime, currentTime),
        })}
      />
      {milestones.map(
        ([label, time]) =>
          time !== null && (
            <DetailRow
              key={label}
              label={label}
              value={
                time <= dataEndTime
                  ? t('dashboard.rest.reached')
                  : capitalizeText(formatRelativeTime(time, currentTime))
              }
              valueColor={time <= dataEndTime ? 'success' : 'text'}
            />
          ),
      )}
    </ListGroup>
  );
}
