import {useState, type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {LanguageSheet} from '../../components/LanguageSheet';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import {useFormatter} from '../../hooks/useFormatter';
import {getTimeZoneCity} from '../../i18n/formatter';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import type {Appearance} from '../../theme/ThemeProvider';
import {TimeZoneSheet} from './TimeZoneSheet';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];
const CLOCKS = ['clock24', 'clock12'] as const;

export function DisplaySettings(): ReactElement {
  const {t, timeZone} = useFormatter();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const [openSheet, setOpenSheet] = useState<
    'language' | 'timeZone' | 'clock' | 'appearance' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const city = getTimeZoneCity(timeZone);
  const clock = settings.uses24HourClock ? 'clock24' : 'clock12';

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="language" />}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[settings.language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          leading={<IconTile icon="globe-outline" />}
          title={t('settings.timeZone')}
          value={settings.fixedTimeZone ? city : t('settings.deviceZone', {city})}
          onPress={() => setOpenSheet('timeZone')}
        />
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={t('settings.clock')}
          value={t(`settings.${clock}`)}
          onPress={() => setOpenSheet('clock')}
        />
        <ListRow
          leading={<IconTile icon="navigate-outline" />}
          title={t('settings.distanceUnit')}
          value={t('formats.kilometreUnit')}
        />
        <ListRow
          leading={<IconTile icon="contrast" />}
          title={t('settings.appearance')}
          value={t(`settings.appearances.${settings.appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListGroup>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'timeZone' && <TimeZoneSheet onClose={closeSheet} />}
      {openSheet === 'clock' && (
        <OptionSheet
          title={t('settings.clock')}
          options={CLOCKS.map(value => ({value, label: t(`settings.${value}`)}))}
          value={clock}
          onChange={value => dispatch(updateSettings({uses24HourClock: value === 'clock24'}))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({value, label: t(`settings.appearances.${value}`)}))}
          value={settings.appearance}
          onChange={appearance => dispatch(updateSettings({appearance}))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
