import type {ReactElement, ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {createStylesHook} from '../theme/ThemeProvider';
import {RADII, SPACING} from '../theme/tokens';
import {Divider} from './Divider';
import {useScreenContentStyle} from './Screen';

interface CardListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card. Virtualised rows have no common parent that could draw the card. */
export function CardListRow({isFirst, isLast, children}: CardListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactNode;
  /** Cards above and below the list, which scroll with it. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

/** A virtualised list that looks like a `ListGroup`. It fills a `Screen`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  empty,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <CardListRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListRow>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useScreenContentStyle()}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  row: {paddingHorizontal: SPACING.margin, backgroundColor: colors.card},
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  lastRow: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  header: {gap: SPACING.gap, paddingBottom: SPACING.gap},
  footer: {gap: SPACING.gap, paddingTop: SPACING.gap},
}));
