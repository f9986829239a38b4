import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ListRenderItem} from 'react-native';
import {useServices} from '../hooks/useServices';
import {SPACING} from '../theme/tokens';
import {Divider} from './Divider';
import {NoMatches} from './NoMatches';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

interface Props<Item> {
  title: string;
  subtitle?: string;
  searchLabel: string;
  onSearch: (searchText: string) => void;
  /** The items that match the search. */
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet with a search field over a virtualised list. */
export function SearchSheet<Item>(props: Props<Item>): ReactElement {
  const {SheetFlatList, SheetTextInput} = useServices();
  return (
    <Sheet hasList title={props.title} subtitle={props.subtitle} onClose={props.onClose}>
      <View style={styles.padded}>
        <TextField
          Input={SheetTextInput}
          icon="search"
          label={props.searchLabel}
          returnKeyType="search"
          onChangeText={props.onSearch}
        />
      </View>
      <SheetFlatList
        data={props.items}
        keyExtractor={props.getKey}
        renderItem={props.renderItem}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.padded}
      />
      {props.footer && <View style={[styles.padded, styles.footer]}>{props.footer}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: {paddingHorizontal: SPACING.margin},
  footer: {paddingVertical: SPACING.gap},
});
