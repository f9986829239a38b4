import {memo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Divider} from '../../components/Divider';
import {useScreenContentStyle} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import type {FileResult} from '../../transfer/types';
import {BatchOverview} from './BatchOverview';
import {ResultRow} from './ResultRow';

interface CellProps extends ComponentProps<typeof ResultRow> {
  isFirst: boolean;
  isLast: boolean;
}

function ResultCell({isFirst, isLast, ...rowProps}: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <ResultRow {...rowProps} />
    </View>
  );
}

/** The list renders again after every file of a batch. */
const MemoizedResultCell = memo(ResultCell);

interface Props {
  results: FileResult[];
  onSelect?: (result: FileResult) => void;
}

export function BatchList({results, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <FlatList
      data={results}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponent={
        <View style={styles.header}>
          <BatchOverview />
          {results.length > 0 && <SectionHeader title={t('import.batch.files')} />}
        </View>
      }
      renderItem={({item, index}) => (
        <MemoizedResultCell
          result={item}
          isFirst={index === 0}
          isLast={index === results.length - 1}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  header: {gap: SPACING.gap, paddingBottom: SPACING.gap},
  cell: {backgroundColor: colors.card, paddingHorizontal: SPACING.margin},
  firstCell: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  lastCell: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
}));
