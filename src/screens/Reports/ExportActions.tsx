import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {ExportSheet} from '../../components/ExportSheet';
import {useFileExport} from '../../hooks/useFileExport';
import {useAppDispatch} from '../../redux/hooks';
import {
  exportReportCsv,
  exportReportPdf,
  PageLimitError,
  type ReportRequest,
} from '../../redux/reportsApi';
import {MAX_PAGE_COUNT} from '../../reports/pdf/renderHtml';
import type {ExportedFile} from '../../services/types';
import {SPACING} from '../../theme/tokens';

const ACTIONS = ['pdf', 'csv', 'share'] as const;

type Action = (typeof ACTIONS)[number];

/** Export PDF, Export CSV and Share. They are disabled while `request` has no card holder. */
export function ExportActions({request}: {request: ReportRequest}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const exporter = useFileExport();
  const [isOverPageLimit, setIsOverPageLimit] = useState(false);

  async function createFiles(action: Action): Promise<ExportedFile[]> {
    try {
      return [
        await dispatch(action === 'csv' ? exportReportCsv(request) : exportReportPdf(request)),
      ];
    } catch (error) {
      setIsOverPageLimit(error instanceof PageLimitError);
      throw error;
    }
  }

  function closeRefusal(): void {
    exporter.close();
    setIsOverPageLimit(false);
  }

  return (
    <View style={styles.actions}>
      {ACTIONS.map(action => (
        <Button
          key={action}
          label={t(`reports.actions.${action}`)}
          variant={action === 'share' ? 'primary' : 'secondary'}
          icon={action === 'share' ? 'share-outline' : undefined}
          isBusy={exporter.busyId === action}
          isDisabled={request.holders.length === 0}
          onPress={() =>
            exporter.start({
              id: action,
              createFiles: () => createFiles(action),
              sharesAtOnce: action === 'share',
            })
          }
          style={styles.button}
        />
      ))}
      {isOverPageLimit ? (
        <Dialog title={t('reports.pageLimit.title')} onClose={closeRefusal}>
          <AppText color="textMuted">
            {t('reports.pageLimit.message', {limit: MAX_PAGE_COUNT})}
          </AppText>
          <Button label={t('common.confirm')} onPress={closeRefusal} />
        </Dialog>
      ) : (
        <ExportSheet exporter={exporter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  button: {flexGrow: 1, minHeight: 48, paddingHorizontal: SPACING.tiny, gap: SPACING.tiny},
});
