import {createContext, useContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from '../i18n/formatter';
import {useAppSelector} from '../redux/hooks';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({children}: {children: ReactNode}): ReactElement {
  const {t, i18n} = useTranslation();
  const timeZone = useAppSelector(state => state.settings.fixedTimeZone ?? state.device.timeZone);
  const uses24HourClock = useAppSelector(state => state.settings.uses24HourClock);
  const formatter = useMemo(
    () => createFormatter({t, languageTag: i18n.language, timeZone, uses24HourClock}),
    [t, i18n.language, timeZone, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** The formatter for the current language, clock and display zone. It also holds `t` and `timeZone`. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter was called outside FormatterProvider');
  }
  return formatter;
}
