import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';

export function SectionHeader({title}: {title: string}): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.small,
    marginBottom: -SPACING.tiny,
    marginHorizontal: SPACING.margin,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
