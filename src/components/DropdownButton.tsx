import type {ReactElement} from 'react';
import {createStylesHook} from '../theme/ThemeProvider';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  value: string;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** Shows the current choice and opens a sheet with the others. */
export function DropdownButton({value, label, icon, onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <AppText variant="captionStrong" color="accent" numberOfLines={1}>
        {value}
      </AppText>
      <Icon name="chevron-down" size={16} color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.button,
    backgroundColor: colors.accentBackground,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
