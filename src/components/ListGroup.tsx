import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Divider} from './Divider';

interface Props {
  children: ReactNode;
}

/** A short, fixed list of rows with dividers between them. Long lists use a FlatList. */
export function DividedList({children}: Props): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A `DividedList` on a card. */
export function ListGroup({children}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2},
});
