import {useMemo, useState, type ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {SearchSheet} from '../../components/SearchSheet';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {getTimeZoneCity} from '../../i18n/formatter';
import {matchesSearch} from '../../i18n/search';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {updateSettings} from '../../redux/settingsSlice';
import {listTimeZoneOptions, formatUtcOffset, type TimeZoneOption} from './timeZoneOptions';

export function TimeZoneSheet({onClose}: {onClose: () => void}): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const dispatch = useAppDispatch();
  const currentTime = useCurrentTime();
  const fixedTimeZone = useAppSelector(state => state.settings.fixedTimeZone);
  const deviceTimeZone = useAppSelector(state => state.device.timeZone);
  const [searchText, setSearchText] = useState('');

  const options = useMemo(
    (): TimeZoneOption[] => [
      {
        timeZone: null,
        title: t('settings.deviceZoneOption'),
        region: getTimeZoneCity(deviceTimeZone),
      },
      ...listTimeZoneOptions(formatter),
    ],
    [t, formatter, deviceTimeZone],
  );

  function selectTimeZone(timeZone: string | null): void {
    onClose();
    dispatch(updateSettings({fixedTimeZone: timeZone}));
  }

  return (
    <SearchSheet
      title={t('settings.timeZone')}
      searchLabel={t('settings.searchZones')}
      onSearch={setSearchText}
      items={options.filter(option =>
        matchesSearch(`${option.title} ${option.region} ${option.timeZone ?? ''}`, searchText),
      )}
      getKey={option => option.timeZone ?? 'device'}
      renderItem={({item}) => (
        <ListRow
          title={item.title}
          subtitle={item.region}
          value={formatUtcOffset(item.timeZone ?? deviceTimeZone, currentTime)}
          isChecked={item.timeZone === fixedTimeZone}
          onPress={() => selectTimeZone(item.timeZone)}
        />
      )}
      onClose={onClose}
    />
  );
}
