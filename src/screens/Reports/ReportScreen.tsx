import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HolderGate} from '../../components/HolderGate';
import {StackHeader} from '../../components/StackHeader';
import type {RootScreenProps} from '../../navigation/types';
import {getDisplayName} from '../../timeline/cardHolder';
import {ReportView} from './ReportView';

/** The report of one day or week, opened from the calendar. */
export function ReportScreen({navigation, route}: RootScreenProps<'Report'>): ReactElement {
  const {t} = useTranslation();
  const {reportType, range} = route.params;
  const title = t(`reports.types.${reportType}.title`);
  return (
    <HolderGate header={<StackHeader title={title} />} icon="document-text-outline">
      {holder => (
        <ReportView
          header={<StackHeader title={title} subtitle={getDisplayName(holder)} />}
          type={reportType}
          range={range}
          holder={holder}
          emptyRangeAction={{label: t('common.back'), onPress: navigation.goBack}}
        />
      )}
    </HolderGate>
  );
}
