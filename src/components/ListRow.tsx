import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING, type ColorName} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** At a font scale of 1. The value moves below the text when less would remain for the text. */
const MIN_TEXT_WIDTH = 120;

interface Props {
  title: string;
  titleColor?: ColorName;
  /** Chips that follow the title and wrap below it. */
  badges?: ReactNode;
  subtitle?: string;
  /** Content below the subtitle. */
  footer?: ReactNode;
  /** An `IconTile`, `ActivityTile` or `Avatar`. */
  leading?: ReactNode;
  /** The current setting, in muted type. */
  value?: string;
  /** The row's figure, in strong type. */
  figure?: string;
  /** Replaces the chevron that a row with `onPress` shows; null removes it. */
  trailing?: ReactNode;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  onPress?: () => void;
}

function getDefaultTrailing({isChecked, onPress}: Props): ReactNode {
  if (isChecked !== undefined) {
    return isChecked && <Icon name="checkmark-circle" size={22} color="accent" />;
  }
  return onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
}

export function ListRow(props: Props): ReactElement {
  const {
    title,
    titleColor,
    badges,
    subtitle,
    leading,
    value,
    figure,
    trailing,
    isChecked,
    onPress,
  } = props;
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" color={titleColor}>
              {title}
            </AppText>
            {badges}
          </View>
          {!!subtitle && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
          {props.footer}
        </View>
        {!!value && <AppText color="textMuted">{value}</AppText>}
        {!!figure && <AppText variant="bodyStrong">{figure}</AppText>}
      </View>
      {trailing === undefined ? getDefaultTrailing(props) : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
