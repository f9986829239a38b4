import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <View role="radiogroup" style={[styles.track, hasLargeText && styles.wrappingTrack]}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.label.includes(' ') && styles.wrappingSegment,
              isChecked && styles.checkedSegment,
            ]}>
            <AppText
              variant="bodyStrong"
              color={isChecked ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.5}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.neutralBackground,
  },
  wrappingTrack: {flexWrap: 'wrap'},
  // Only a label of several words can give up width without breaking a word.
  wrappingSegment: {flexShrink: 1},
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.button,
    borderWidth: 3,
    borderColor: colors.neutralBackground,
    justifyContent: 'center',
  },
  checkedSegment: {backgroundColor: colors.checkedSegment},
}));
