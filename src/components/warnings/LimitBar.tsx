import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import type {RuleWarning} from '../../rules/warningTypes';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';

/** The actual value against the limit. The excess, or the missing rest, is red. */
export function LimitBar({warning}: {warning: RuleWarning}): ReactElement {
  const {t, formatDuration} = useFormatter();
  const styles = useStyles();
  const {actualMinutes, limitMinutes} = warning;
  const isExcess = actualMinutes > limitMinutes;
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <View accessible>
          <AppText variant="caption" color="textMuted">
            {t('warnings.recorded')}
          </AppText>
          <AppText variant="headline" color="error">
            {formatDuration(actualMinutes)}
          </AppText>
        </View>
        <View accessible>
          <AppText variant="caption" color="textMuted" align="right">
            {isExcess ? t('warnings.limit') : t('warnings.required')}
          </AppText>
          <AppText variant="headline" align="right">
            {formatDuration(limitMinutes)}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={styles.bar}>
        <View
          style={[
            styles.part,
            isExcess ? styles.allowed : styles.rested,
            {flex: Math.min(actualMinutes, limitMinutes)},
          ]}
        />
        {isExcess && <View style={styles.limitMarker} />}
        <View
          style={[
            styles.part,
            isExcess ? styles.excess : styles.shortfall,
            {flex: Math.abs(actualMinutes - limitMinutes)},
          ]}
        />
        {!isExcess && <View style={styles.limitMarker} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {gap: SPACING.tiny},
  figures: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  bar: {flexDirection: 'row', alignItems: 'center', gap: 2},
  part: {height: 10, borderRadius: 3},
  allowed: {backgroundColor: colors.driving},
  rested: {backgroundColor: colors.rest},
  excess: {minWidth: 4, backgroundColor: colors.error},
  shortfall: {minWidth: 4, borderWidth: 1.5, borderColor: colors.error},
  limitMarker: {width: 2, height: 20, borderRadius: 1, backgroundColor: colors.text},
}));
