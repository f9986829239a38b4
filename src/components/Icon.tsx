import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/tokens';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({name, size = 20, color = 'text'}: Props): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
