import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {useAppSelector} from '../../redux/hooks';
import type {ImportState} from '../../redux/importSlice';
import {TONES} from '../../theme/tokens';
import {countResults, listResultHolderIds} from '../../transfer/results';
import type {ImportStatus} from '../../transfer/types';
import {CountTiles, type CountTile} from './CountTiles';
import type {Notice} from './importTexts';
import {STATUS_STYLES} from './statusStyles';

const STATUSES: ImportStatus[] = ['imported', 'partial', 'duplicate', 'rejected'];

function describeBatch({t, formatNumber}: Formatter, state: ImportState): Notice {
  const {batchStatus, results, fileCount, currentFileName} = state;
  if (batchStatus === 'cancelling') {
    return {title: t('import.progress.cancelling'), message: currentFileName};
  }
  if (batchStatus === 'running') {
    const position = formatNumber(Math.min(results.length + 1, fileCount));
    return {
      title: t('import.progress.batch', {position, total: formatNumber(fileCount)}),
      message: currentFileName,
    };
  }
  if (results.length < fileCount) {
    return {
      title: t('import.batch.cancelled'),
      message: t('import.batch.skipped', {count: fileCount - results.length}),
    };
  }
  return {
    title: t('import.batch.finished', {count: fileCount}),
    message: t('import.batch.holders', {count: listResultHolderIds(results).length}),
  };
}

/** The progress or outcome of the batch, and its count for each status. */
export function BatchOverview(): ReactElement {
  const {t} = useTranslation();
  const state = useAppSelector(({import: importState}) => importState);
  const {title, message} = describeBatch(useFormatter(), state);
  const isActive = state.batchStatus !== 'idle';
  const counts = countResults(state.results);
  const tiles = STATUSES.map((status): CountTile => ({
    count: counts[status],
    label: t(`import.statuses.${status}`),
    color: counts[status] > 0 ? TONES[STATUS_STYLES[status].tone].foreground : 'textMuted',
  }));
  return (
    <Card>
      <View>
        <AppText
          role="heading"
          accessibilityLiveRegion={isActive ? 'none' : 'polite'}
          variant="headline">
          {title}
        </AppText>
        <AppText color="textMuted" numberOfLines={isActive ? 1 : undefined}>
          {message}
        </AppText>
      </View>
      {isActive && <ProgressBar fraction={state.results.length / state.fileCount} />}
      <CountTiles tiles={tiles} minWidth={120} />
    </Card>
  );
}
