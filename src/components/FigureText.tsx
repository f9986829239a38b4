import type {ReactElement} from 'react';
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
          <AppText key={index} variant="label" color={color}>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
