import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_CONTENT_WIDTH, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Scrim} from './Scrim';

const LIST_SNAP_POINTS = ['88%'];

interface Props {
  /** Without a title the content must offer its own way to close the sheet. */
  title?: string;
  subtitle?: string;
  /** For a `SheetFlatList`: the sheet gets a fixed height and does not scroll or pad `children`. */
  hasList?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. Unmount it before navigating. */
export function Sheet({title, subtitle, hasList = false, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();

  const header = !!title && (
    <View style={[styles.header, hasList && styles.listHeader]}>
      <View style={styles.headerText}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
    </View>
  );

  return (
    <Overlay onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        // The library's default merges the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!hasList}
        snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.margin}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, {marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2}]}>
        {hasList ? (
          <View style={[styles.list, {paddingBottom: insets.bottom}]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, {paddingBottom: insets.bottom + SPACING.margin}]}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

/** Replaces the library's handle, whose accessibility label is English only. */
export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.small},
  listHeader: {paddingHorizontal: SPACING.margin, paddingBottom: SPACING.small},
  headerText: {flex: 1},
  content: {paddingHorizontal: SPACING.margin, gap: SPACING.gap},
  list: {flex: 1},
}));
