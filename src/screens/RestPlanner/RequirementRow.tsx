import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import type {RestDeadline} from '../../components/compliance/restDeadlines';
import {SPACING} from '../../theme/tokens';

interface Props extends Omit<RestDeadline, 'kind' | 'icon'> {
  leading: ReactNode;
  isOutdated: boolean;
}

export function RequirementRow(props: Props): ReactElement {
  const {leading, label, timeText, lengthText, badge, isOutdated} = props;
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
        <View style={styles.time}>
          <AppText variant="cardTitle" color={isOutdated ? 'textMuted' : 'text'}>
            {timeText}
          </AppText>
          {badge && <Chip {...badge} />}
        </View>
        <AppText variant="caption" color="textMuted">
          {lengthText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  text: {flex: 1},
  time: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small},
});
