import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardIllustration} from '../../components/CardIllustration';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import type {FileResult} from '../../transfer/types';
import {formatLimits} from './importTexts';
import {ResultRow} from './ResultRow';

interface Props {
  lastResult?: FileResult;
  onSelect: (result: FileResult) => void;
}

/** What can be imported, and the result of the latest single file. */
export function ImportIntroduction({lastResult, onSelect}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const limits = formatLimits(formatter);
  return (
    <ScreenScrollView>
      <CardIllustration />
      <View style={styles.heading}>
        <AppText role="heading" variant="headline" align="center">
          {t('import.idle.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('import.idle.message')}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="card-outline" />}
          title={t('import.idle.cardFiles')}
          subtitle={t('import.idle.cardFilesDetail', limits)}
        />
        <ListRow
          leading={<IconTile icon="archive-outline" />}
          title={t('import.idle.archives')}
          subtitle={t('import.idle.archivesDetail', limits)}
        />
        <ListRow
          leading={<IconTile icon="mail-open-outline" />}
          title={t('import.idle.otherApps')}
          subtitle={t('import.idle.otherAppsDetail')}
        />
      </ListGroup>
      {lastResult && (
        <>
          <SectionHeader title={t('import.lastImport')} />
          <ListGroup>
            <ResultRow result={lastResult} onSelect={onSelect} />
          </ListGroup>
        </>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.tiny, paddingBottom: SPACING.small},
});
