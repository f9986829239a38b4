import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {applyOpacity, CATEGORY_COLORS, RADII, TONES, type Tone} from '../theme/tokens';
import type {ActivityCategory} from '../timeline/totals';
import {ActivityIcon} from './ActivityIcon';
import {Icon, type IconName} from './Icon';

const TILE_SIZE = 36;

export function IconTile({icon, tone = 'accent'}: {icon: IconName; tone?: Tone}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors[TONES[tone].background]}]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

export function ActivityTile({category}: {category: ActivityCategory}): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = applyOpacity(colors[CATEGORY_COLORS[category]], 0.15);
  return (
    <View style={[styles.tile, {backgroundColor}]}>
      <ActivityIcon category={category} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
