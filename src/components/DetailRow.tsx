import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type ColorName} from '../theme/tokens';
import {AppText} from './AppText';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value. The value wraps to its own line when both do not fit. */
export function DetailRow({label, value, valueColor}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="rowTitle" color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 11,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
