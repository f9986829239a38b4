import type {ReactElement} from 'react';
import {Defs, Path, Pattern} from 'react-native-svg';
import {useTheme} from '../theme/ThemeProvider';

/** Defines the fill of unknown time inside an `Svg`. Refer to it as `url(#id)`. */
export function HatchPattern({id}: {id: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <Defs>
      <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
        <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colors.unknown} strokeWidth={1.2} />
      </Pattern>
    </Defs>
  );
}
