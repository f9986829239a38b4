import type {Formatter} from '../i18n/formatter';
import {getCardName, maskCardNumber} from '../timeline/cardHolder';
import {buildCountriesReport} from './builders/countries';
import {buildDailyReport} from './builders/daily';
import {buildEventsReport} from './builders/events';
import {buildRestsReport} from './builders/rests';
import {buildTimesheetReport} from './builders/timesheet';
import {buildVehiclesReport} from './builders/vehicles';
import {buildWarningsReport} from './builders/warnings';
import {buildWeeklyReport} from './builders/weekly';
import {listDataNotes} from './notes';
import type {Report, ReportContent, ReportSource, ReportType} from './types';

const BUILDERS: Record<ReportType, (source: ReportSource, formatter: Formatter) => ReportContent> =
  {
    daily: buildDailyReport,
    weekly: buildWeeklyReport,
    timesheet: buildTimesheetReport,
    warnings: buildWarningsReport,
    vehicles: buildVehiclesReport,
    countries: buildCountriesReport,
    rests: buildRestsReport,
    events: buildEventsReport,
  };

export function buildReport(type: ReportType, source: ReportSource, formatter: Formatter): Report {
  const {t} = formatter;
  const {holder, range} = source;
  const content = BUILDERS[type](source, formatter);
  const sections = content.sections.filter(section => section.rows.length > 0);
  const notes = [...listDataNotes(source, formatter), ...content.notes];
  if (sections.length === 0) {
    notes.unshift({tone: 'accent', text: t(`reports.types.${type}.empty`)});
  }
  return {
    ...content,
    sections,
    notes,
    type,
    title: t(`reports.types.${type}.title`),
    holderName: holder.label ? `${holder.label} (${getCardName(holder)})` : getCardName(holder),
    maskedCardNumber: maskCardNumber(holder.cardNumber),
    range,
  };
}
