import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileExporter, HandoverNotice} from '../hooks/useFileExport';
import type {Tone} from '../theme/tokens';
import {Banner} from './Banner';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {DividedList} from './ListGroup';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

const TONE_BY_NOTICE: Record<HandoverNotice, Tone> = {
  shareCancelled: 'neutral',
  saveCancelled: 'neutral',
  saved: 'success',
  handoverFailed: 'error',
};

/** The outcome of an export: its files with Share and Save, or the failure with a retry. */
export function ExportSheet({exporter}: {exporter: FileExporter}): ReactElement | null {
  const {t} = useTranslation();
  const {state} = exporter;

  if (state.status === 'failed') {
    return (
      <Sheet title={t('export.failedTitle')} onClose={exporter.close}>
        <Banner tone="error" message={t('export.failedMessage')} />
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => exporter.start(state.request)}
        />
      </Sheet>
    );
  }
  if (state.status !== 'ready') {
    return null;
  }
  return (
    <Sheet title={t('export.ready', {count: state.files.length})} onClose={exporter.close}>
      {state.notice && (
        <Banner tone={TONE_BY_NOTICE[state.notice]} message={t(`export.notices.${state.notice}`)} />
      )}
      <DividedList>
        {state.files.map(file => (
          <ListRow
            key={file.path}
            leading={<IconTile icon="document-text-outline" />}
            title={file.name}
          />
        ))}
      </DividedList>
      <Button icon="share-outline" label={t('export.share')} onPress={exporter.share} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('export.save')}
        onPress={exporter.save}
      />
    </Sheet>
  );
}
