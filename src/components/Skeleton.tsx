import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {RADII, SPACING} from '../theme/tokens';
import {Card} from './Card';

/** Placeholder cards of the given heights. They are static, since a load takes milliseconds. */
export function Skeleton({cardHeights}: {cardHeights: number[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={{height}}>
          <View style={styles.title} />
          <View style={styles.block} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: {gap: SPACING.gap},
  title: {width: '45%', height: 14, borderRadius: 7, backgroundColor: colors.neutralBackground},
  block: {flex: 1, borderRadius: RADII.tile, backgroundColor: colors.neutralBackground},
}));
