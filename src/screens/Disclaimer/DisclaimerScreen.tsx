import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {BulletList} from '../../components/BulletList';
import {Card} from '../../components/Card';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import * as limits from '../../rules/limits';

const ASSUMPTIONS = ['dataEnd', 'unknown', 'week', 'availability', 'ferry'] as const;
const OMISSIONS = ['extensions', 'coaches', 'restPlace', 'national', 'workingTime'] as const;

/** The figures come from the engine's own limits, so that the text cannot contradict a warning. */
function listCheckedRules({t, formatDuration}: Formatter): string[] {
  return [
    t('disclaimer.checked.break', {
      breakLength: formatDuration(limits.FULL_BREAK_MINUTES),
      driving: formatDuration(limits.MAX_CONTINUOUS_DRIVING_MINUTES),
      firstPart: formatDuration(limits.FIRST_BREAK_PART_MINUTES),
      secondPart: formatDuration(limits.SECOND_BREAK_PART_MINUTES),
    }),
    t('disclaimer.checked.dailyDriving', {
      limit: formatDuration(limits.MAX_DAILY_DRIVING_MINUTES),
      extendedLimit: formatDuration(limits.MAX_EXTENDED_DAILY_DRIVING_MINUTES),
    }),
    t('disclaimer.checked.weeklyDriving', {
      weekLimit: formatDuration(limits.MAX_WEEKLY_DRIVING_MINUTES),
      fortnightLimit: formatDuration(limits.MAX_FORTNIGHT_DRIVING_MINUTES),
    }),
    t('disclaimer.checked.dailyRest', {
      regular: formatDuration(limits.REGULAR_DAILY_REST_MINUTES),
      reduced: formatDuration(limits.REDUCED_DAILY_REST_MINUTES),
    }),
    t('disclaimer.checked.weeklyRest', {
      regular: formatDuration(limits.REGULAR_WEEKLY_REST_MINUTES),
      reduced: formatDuration(limits.REDUCED_WEEKLY_REST_MINUTES),
    }),
  ];
}

export function DisclaimerScreen(): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  return (
    <Screen header={<StackHeader title={t('settings.disclaimer')} />}>
      <ScreenScrollView>
        <Card>
          <AppText variant="bodyStrong">{t('disclaimer.short')}</AppText>
          <AppText color="textMuted">{t('disclaimer.basis')}</AppText>
        </Card>
        <BulletList
          title={t('disclaimer.checkedTitle')}
          icon="checkmark-circle"
          iconColor="success"
          texts={listCheckedRules(formatter)}
        />
        <BulletList
          title={t('disclaimer.assumedTitle')}
          icon="information-circle"
          iconColor="accent"
          texts={ASSUMPTIONS.map(key => t(`disclaimer.assumed.${key}`))}
        />
        <BulletList
          title={t('disclaimer.omittedTitle')}
          icon="remove-circle"
          iconColor="textMuted"
          texts={OMISSIONS.map(key => t(`disclaimer.omitted.${key}`))}
        />
      </ScreenScrollView>
    </Screen>
  );
}
