import BottomSheet from '@gorhom/bottom-sheet';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {SheetHandle} from '../../components/Sheet';
import type {RouteView} from '../../database/views/loadRoute';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {NetworkNotice} from './NetworkNotice';
import type {NetworkNoticeKind} from './useMapChoice';

/** Indices of the sheet's snap points. */
export const SNAP_INDEX = {collapsed: 0, half: 1, expanded: 2};

interface HeaderProps {
  route: RouteView;
  noticeKind: NetworkNoticeKind;
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  onHeaderHeightChange: (height: number) => void;
}

function SheetHeader(props: HeaderProps): ReactElement {
  const {route, noticeKind, snapIndex, onSnapIndexChange, onHeaderHeightChange} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateRange, formatDistance} = useFormatter();
  const isExpanded = snapIndex === SNAP_INDEX.expanded;
  const summary = [formatDistance(route.distanceKm)];
  if (route.crossingCount > 0) {
    summary.push(t('map.crossingCount', {count: route.crossingCount}));
  }
  return (
    <View
      style={styles.header}
      onLayout={event => onHeaderHeightChange(event.nativeEvent.layout.height)}>
      <SheetHandle />
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText role="heading" variant="cardTitle" maxFontSizeMultiplier={1.4}>
            {formatDateRange(route.range)}
          </AppText>
          <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.4}>
            {summary.join(' · ')}
          </AppText>
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'map.collapseList' : 'map.expandList')}
          color="textMuted"
          onPress={() => onSnapIndexChange(isExpanded ? SNAP_INDEX.half : snapIndex + 1)}
        />
      </View>
      <NetworkNotice kind={noticeKind} />
    </View>
  );
}

interface Props extends HeaderProps {
  snapPoints: number[];
  horizontalMargin: number;
  children: ReactNode;
}

/** A sheet that is always open. Its header drags it, so the list scrolls at every height. */
export function RouteSheet(props: Props): ReactElement {
  const {route, noticeKind, snapIndex, onSnapIndexChange, onHeaderHeightChange} = props;
  const styles = useStyles();
  const renderHeader = useCallback(
    () => (
      <SheetHeader {...{route, noticeKind, snapIndex, onSnapIndexChange, onHeaderHeightChange}} />
    ),
    [route, noticeKind, snapIndex, onSnapIndexChange, onHeaderHeightChange],
  );
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={snapIndex}
      snapPoints={props.snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      onChange={index => onSnapIndexChange(Math.max(SNAP_INDEX.collapsed, index))}
      handleComponent={renderHeader}
      backgroundComponent={null}
      style={[styles.sheet, {marginHorizontal: props.horizontalMargin}]}>
      {props.children}
    </BottomSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 0 0 1px ${colors.border}, 0 0 12px ${colors.shadow}`,
  },
  header: {
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: {
    marginTop: -SPACING.tiny,
    marginRight: -SPACING.small,
    marginBottom: SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
}));
