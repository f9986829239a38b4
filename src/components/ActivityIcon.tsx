import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {PICTOGRAM_PATHS} from '../theme/pictograms';
import {useTheme} from '../theme/ThemeProvider';
import {CATEGORY_COLORS, type ColorName} from '../theme/tokens';
import type {ActivityCategory} from '../timeline/totals';

interface Props {
  category: ActivityCategory;
  size?: number;
  /** Defaults to the activity's own colour. */
  color?: ColorName;
}

export function ActivityIcon({category, size = 20, color}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PICTOGRAM_PATHS[category]}
        fill="none"
        stroke={colors[color ?? CATEGORY_COLORS[category]]}
        strokeWidth={2.1}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
