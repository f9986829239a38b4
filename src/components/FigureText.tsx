import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TYPOGRAPHY} from '../theme/tokens';
import {AppText, type AppTextProps} from './AppText';

const NUMBER_PATTERN = /(\d+(?:[.,\u00a0]\d+)*)/;

/** Sets the numbers of a formatted duration or distance in large type, and its units in small. */
export function FigureText({
  children,
  color,
  ...textProps
}: AppTextProps & {children: string}): ReactElement {
  return (
    <AppText variant="cardTitle" color={color} {...textProps}>
      {children.split(NUMBER_PATTERN).map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <AppText key={index} variant="label" color={color} style={styles.unit}>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // On Android, a nested text's line height applies to the whole line.
  unit: {lineHeight: TYPOGRAPHY.cardTitle.lineHeight},
});
