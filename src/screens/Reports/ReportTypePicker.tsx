import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {REPORT_TYPES, type ReportType} from '../../reports/types';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';

const TILE_MARGIN = 3;

const ICONS: Record<ReportType, IconName> = {
  daily: 'today-outline',
  weekly: 'stats-chart-outline',
  timesheet: 'time-outline',
  warnings: 'warning-outline',
  vehicles: 'bus-outline',
  countries: 'earth-outline',
  rests: 'moon-outline',
  events: 'flash-outline',
};

interface Props {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {REPORT_TYPES.map(type => {
        const isChecked = type === value;
        const name = t(`reports.types.${type}.name`);
        return (
          <View key={type} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={name}
              aria-checked={isChecked}
              onPress={() => onChange(type)}
              style={[styles.tile, isChecked && styles.checkedTile]}>
              <Icon name={ICONS[type]} size={22} color={isChecked ? 'onStrong' : 'accent'} />
              <AppText variant="label" color={isChecked ? 'onStrong' : 'text'} align="center">
                {name}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN},
  // Four tiles fit in a row. A tile with a longer name grows, and moves the others down.
  cell: {flexGrow: 1, minWidth: '25%', padding: TILE_MARGIN},
  tile: {
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  checkedTile: {backgroundColor: colors.button},
}));
