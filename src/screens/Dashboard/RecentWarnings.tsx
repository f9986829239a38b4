import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {SectionHeader} from '../../components/SectionHeader';
import {WarningList} from '../../components/warnings/WarningList';
import {useFormatter} from '../../hooks/useFormatter';
import type {RuleWarning} from '../../rules/warningTypes';
import type {Period} from '../../timeline/types';

const COLLAPSED_WARNING_COUNT = 3;

interface Props {
  holderId: string;
  warnings: RuleWarning[];
  lostPeriods: Period[];
}

export function RecentWarnings({holderId, warnings, lostPeriods}: Props): ReactElement {
  const {t, formatLostDays} = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  const hiddenCount = warnings.length - visibleWarnings.length;
  return (
    <>
      <SectionHeader title={t('dashboard.recentWarnings.title')} />
      {lostPeriods.length > 0 && <Banner tone="caution" message={formatLostDays(lostPeriods)} />}
      {lostPeriods.length === 0 && warnings.length === 0 && (
        <Banner tone="success" message={t('dashboard.recentWarnings.none')} />
      )}
      <WarningList holderId={holderId} warnings={visibleWarnings} showsDate />
      {hiddenCount > 0 && (
        <Button
          variant="neutral"
          label={t('dashboard.recentWarnings.showMore', {count: hiddenCount})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
