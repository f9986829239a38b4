import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormatter} from '../../hooks/useFormatter';
import type {AssumedActivity} from '../../rules/planTypes';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

interface Props {
  isEnabled: boolean;
  activity: AssumedActivity;
  hasTimeSinceDataEnd: boolean;
  onToggle: (isEnabled: boolean) => void;
  onActivityChange: (activity: AssumedActivity) => void;
}

/** "Assume I'm driving now", and what the driver did between the data end and now. */
export function AssumptionCard(props: Props): ReactElement {
  const {isEnabled, activity, hasTimeSinceDataEnd, onToggle, onActivityChange} = props;
  const {t} = useFormatter();
  const {colors} = useTheme();
  return (
    <ListGroup>
      <ListRow
        title={t('planner.assumeDriving')}
        trailing={
          <Switch
            accessibilityLabel={t('planner.assumeDriving')}
            value={isEnabled}
            onValueChange={onToggle}
            hitSlop={SPACING.gap}
            trackColor={{false: colors.unknown, true: colors.driving}}
            thumbColor={colors.onStrong}
          />
        }
      />
      {isEnabled && hasTimeSinceDataEnd && (
        <View style={styles.activity}>
          <AppText variant="caption" color="textMuted">
            {t('planner.sinceDataEnd')}
          </AppText>
          <SegmentedControl
            options={[
              {value: 'break', label: t('activities.rest')},
              {value: 'work', label: t('activities.work')},
              {value: 'driving', label: t('activities.driving')},
            ]}
            value={activity}
            onChange={onActivityChange}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  activity: {paddingTop: SPACING.gap, paddingBottom: 14, gap: SPACING.small},
});
