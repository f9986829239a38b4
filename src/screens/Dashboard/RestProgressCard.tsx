import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {DetailRow} from '../../components/DetailRow';
import {ActivityTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import type {RestInProgress} from '../../rules/statusTypes';
import {SPACING} from '../../theme/tokens';
import type {EpochMinute} from '../../timeline/types';

interface Milestone {
  label: string;
  time: EpochMinute;
}

interface Props {
  rest: RestInProgress;
  dataEndTime: EpochMinute;
  isOutdated: boolean;
  /** Whether the data ends in unknown time, which the rules count as rest. */
  isCardOut: boolean;
}

/** When the rest that ran at the data end becomes a full break, daily rest and weekly rest. */
export function RestProgressCard({rest, dataEndTime, isOutdated, isCardOut}: Props): ReactElement {
  const {t, formatRelativeTime} = useFormatter();
  const currentTime = useCurrentTime();
  const milestones = [
    {label: t('dashboard.rest.fullBreak'), time: rest.fullBreakTime},
    {label: t('restKinds.daily.reduced'), time: rest.reducedDailyRestTime},
    {label: t('restKinds.daily.regular'), time: rest.regularDailyRestTime},
    {label: t('restKinds.weekly.reduced'), time: rest.reducedWeeklyRestTime},
    {label: t('restKinds.weekly.regular'), time: rest.regularWeeklyRestTime},
  ].filter((milestone): milestone is Milestone => milestone.time !== null);
  const lastReached = milestones.filter(({time}) => time <= dataEndTime).at(-1);
  const pending = milestones.filter(({time}) => time > dataEndTime);
  const restTitle = isOutdated ? t('dashboard.rest.pastTitle') : t('dashboard.rest.title');
  return (
    <ListGroup>
      <ListRow
        leading={<ActivityTile category={isCardOut ? 'unknown' : 'rest'} />}
        title={isCardOut ? t('dashboard.rest.cardOut') : restTitle}
        subtitle={t('dashboard.rest.message', {
          time: formatRelativeTime(rest.startTime, currentTime),
        })}
      />
      {lastReached && (
        <DetailRow
          label={lastReached.label}
          value={t('dashboard.rest.reached')}
          valueColor="success"
        />
      )}
      {pending.map(({label, time}) => (
        <DetailRow
          key={label}
          label={label}
          value={capitalizeText(formatRelativeTime(time, currentTime))}
        />
      ))}
      {pending.length > 0 && (
        <AppText variant="caption" color="textMuted" style={styles.condition}>
          {t('dashboard.rest.condition')}
        </AppText>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  condition: {paddingVertical: SPACING.gap},
});
