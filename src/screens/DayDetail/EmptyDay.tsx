import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {Period} from '../../timeline/types';

interface Props {
  dayPeriod: Period;
  dataPeriod: Period;
}

function getCause({dayPeriod, dataPeriod}: Props): 'beforeData' | 'afterData' | 'notRecorded' {
  if (dayPeriod.endTime <= dataPeriod.startTime) {
    return 'beforeData';
  }
  return dayPeriod.startTime >= dataPeriod.endTime ? 'afterData' : 'notRecorded';
}

export function EmptyDay(props: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cause = getCause(props);
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t(`day.empty.${cause}.title`)}
      message={t(`day.empty.${cause}.message`)}>
      <Button
        variant="secondary"
        icon="add"
        label={t('common.importFile')}
        onPress={() => navigation.navigate('Import', {opensPicker: true})}
      />
    </EmptyState>
  );
}
