import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';

export function TabHeader({title, action}: {title: string; action?: ReactNode}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  title: {flexShrink: 0},
});
