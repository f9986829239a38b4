import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {MAX_FORTNIGHT_DRIVING_MINUTES} from '../../rules/limits';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {MINUTES_PER_HOUR} from '../../timeline/time';

const SMALL_STEP_MINUTES = 15;
/** Above this duration the stepper moves by whole hours. */
const MAX_SMALL_STEP_DURATION_MINUTES = 12 * MINUTES_PER_HOUR;
const PRESET_MINUTES = [2, 6, 9, 18, 36].map(hours => hours * MINUTES_PER_HOUR);

interface Props {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function DurationStepper({minutes, onChange}: Props): ReactElement {
  const {t, formatDuration} = useFormatter();
  const styles = useStyles();
  const decrementMinutes =
    minutes > MAX_SMALL_STEP_DURATION_MINUTES ? MINUTES_PER_HOUR : SMALL_STEP_MINUTES;
  const incrementMinutes =
    minutes >= MAX_SMALL_STEP_DURATION_MINUTES ? MINUTES_PER_HOUR : SMALL_STEP_MINUTES;
  return (
    <View style={styles.container}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          color="accent"
          label={t('planner.decrease')}
          isDisabled={minutes <= SMALL_STEP_MINUTES}
          onPress={() => onChange(minutes - decrementMinutes)}
          style={styles.stepButton}
        />
        <AppText variant="screenTitle" align="center" accessibilityLiveRegion="polite">
          {formatDuration(minutes)}
        </AppText>
        <IconButton
          icon="add"
          color="accent"
          label={t('planner.increase')}
          isDisabled={minutes >= MAX_FORTNIGHT_DRIVING_MINUTES}
          onPress={() => onChange(minutes + incrementMinutes)}
          style={styles.stepButton}
        />
      </View>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_MINUTES.map(presetMinutes => {
          const isChecked = presetMinutes === minutes;
          return (
            <Touchable
              key={presetMinutes}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(presetMinutes)}
              style={[styles.preset, isChecked && styles.checkedPreset]}>
              <AppText variant="captionStrong" color={isChecked ? 'onStrong' : 'text'}>
                {formatDuration(presetMinutes)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {paddingVertical: 14, gap: SPACING.gap},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  stepButton: {backgroundColor: colors.accentBackground},
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  preset: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.neutralBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedPreset: {backgroundColor: colors.button},
}));
