import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import type {BackupOverview} from '../../database/views/loadBackupOverview';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import type {EpochMinute} from '../../timeline/types';
import {BYTES_PER_MEGABYTE} from '../../transfer/limits';

const MIN_SHOWN_MEGABYTES = 0.1;

interface Props {
  overview: BackupOverview;
  lastBackupTime: EpochMinute | null;
}

export function BackupDetails({overview, lastBackupTime}: Props): ReactElement {
  const styles = useStyles();
  const {t, formatNumber, formatRelativeTime} = useFormatter();
  const currentTime = useCurrentTime();
  const {fileCount, holderCount, newFileCount, compressedBytes} = overview;
  const megabytes = Math.max(compressedBytes / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES);
  return (
    <>
      <Card style={styles.overviewCard}>
        <View style={styles.status}>
          <View accessible style={styles.statusText}>
            <AppText variant="caption" color="onStrongMuted">
              {t('backup.lastBackup')}
            </AppText>
            <AppText variant="screenTitle" color="onStrong">
              {lastBackupTime === null
                ? t('backup.never')
                : capitalizeText(formatRelativeTime(lastBackupTime, currentTime))}
            </AppText>
          </View>
          <Icon name="archive-outline" size={32} color="onStrongAccent" />
        </View>
        <AppText color="onStrongMuted">{t('backup.phoneOnly')}</AppText>
      </Card>
      {newFileCount > 0 && (
        <Banner tone="caution" message={t('backup.newFiles', {count: newFileCount})} />
      )}
      <SectionHeader title={t('backup.contents')} />
      <ListGroup>
        <DetailRow label={t('backup.cardFiles')} value={formatNumber(fileCount)} />
        <DetailRow label={t('backup.holders')} value={formatNumber(holderCount)} />
        <DetailRow
          label={t('backup.size')}
          value={t('backup.sizeValue', {size: formatNumber(megabytes, 1)})}
        />
      </ListGroup>
      <SectionHeader title={t('backup.restoring')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="cloud-upload-outline" />}
          title={t('backup.keepTitle')}
          subtitle={t('backup.keepDetail')}
        />
        <ListRow
          leading={<IconTile icon="refresh-outline" />}
          title={t('backup.restoreTitle')}
          subtitle={t('backup.restoreDetail')}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  overviewCard: {backgroundColor: colors.overviewCard},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  statusText: {flex: 1},
}));
