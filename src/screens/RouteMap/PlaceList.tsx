import type {BottomSheetFlatListMethods} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {RouteView} from '../../database/views/loadRoute';
import {usePlaceNamer} from '../../hooks/usePlaceNamer';
import {useServices} from '../../hooks/useServices';
import {SPACING} from '../../theme/tokens';
import {PlaceRow} from './PlaceRow';
import {RouteNotes} from './RouteNotes';

const SCROLL_RETRY_DELAY_MS = 100;

export interface Selection {
  placeIndex: number;
  source: 'map' | 'list';
}

interface Props {
  route: RouteView;
  selection: Selection | null;
  bottomPadding: number;
  onSelect: (placeIndex: number) => void;
}

export function PlaceList({route, selection, bottomPadding, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const {SheetFlatList} = useServices();
  const namePlace = usePlaceNamer();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (selection?.source === 'map') {
      listRef.current?.scrollToIndex({index: selection.placeIndex, animated: false});
    }
    return () => clearTimeout(retryTimerRef.current);
  }, [selection]);

  /** Rows differ in height, so the list must render its way to a row before it can scroll there. */
  function approachRow({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
    retryTimerRef.current = setTimeout(
      () => listRef.current?.scrollToIndex({index, animated: false}),
      SCROLL_RETRY_DELAY_MS,
    );
  }

  return (
    <SheetFlatList
      ref={listRef}
      data={route.places}
      contentContainerStyle={[styles.content, {paddingBottom: bottomPadding}]}
      onScrollToIndexFailed={approachRow}
      renderItem={({index}) => (
        <PlaceRow
          places={route.places}
          index={index}
          namePlace={namePlace}
          isSelected={index === selection?.placeIndex}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="caption" color="textMuted">
            {t('map.positionInterval')}
          </AppText>
          <RouteNotes countries={route.countries} limitations={route.limitations} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.margin},
  header: {paddingTop: SPACING.small, gap: SPACING.small},
});
