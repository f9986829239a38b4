/** The report model. The preview, the PDF and the CSV all render it, and compute no figure. */
import type {Tone} from '../theme/tokens';
import type {ActivityCategory, DaySummary, Totals} from '../timeline/totals';
import type {
  CardHolder,
  DateRange,
  EpochMinute,
  History,
  LocalDate,
  Period,
} from '../timeline/types';

export const REPORT_TYPES = [
  'daily',
  'weekly',
  'timesheet',
  'warnings',
  'vehicles',
  'countries',
  'rests',
  'events',
] as const;

export type ReportType = (typeof REPORT_TYPES)[number];

/** What every builder reads. It holds no translated text. */
export interface ReportSource {
  holder: CardHolder;
  requestedRange: DateRange;
  /** `requestedRange`, cut to the holder's data. */
  range: DateRange;
  /** `range` in the display time zone. */
  period: Period;
  history: History;
}

export interface CellValues {
  text: string;
  integer: number;
  /** Minutes. */
  duration: number;
  /** Kilometres. */
  distance: number;
  date: LocalDate;
  dateTime: EpochMinute;
  /**
   * Shown as two times of day, so its row or section must state the date. `endDayOffset` counts
   * the local midnights inside the period.
   */
  timeRange: Period & {endDayOffset?: number};
  /** A chart of one day's activities. The CSV omits it. */
  strip: DaySummary;
  /** A bar whose length is relative to the largest value of its column. The CSV omits it. */
  bar: number;
}

export type CellType = keyof CellValues;

/** A null `value` is one that the card does not record. */
export type Cell = {[Type in CellType]: {type: Type; value: CellValues[Type] | null}}[CellType];

export interface Column {
  type: CellType;
  label: string;
  /** The activity whose pictogram accompanies the label. */
  category?: ActivityCategory;
  /** The cell's position in the preview's list row. Cells without a role follow with their label. */
  role?: 'title' | 'subtitle' | 'figure';
}

export interface RowDetails {
  /** The activity whose pictogram precedes the title cell. */
  category?: ActivityCategory;
  /** Colours the title cell. */
  tone?: Tone;
  /** Whole sentences that qualify the row. */
  notes?: string[];
}

export interface Row extends RowDetails {
  /** One per column. */
  cells: Cell[];
}

export interface Figure {
  label: string;
  cell: Cell;
  category?: ActivityCategory;
}

export interface Note {
  tone: Tone;
  text: string;
}

export interface Section {
  title: string;
  subtitle?: string;
  /** The day of the 24-hour graph. */
  day?: DaySummary;
  totals?: Totals;
  notes?: Note[];
  rows: Row[];
  totalRow?: Row;
}

/** Totals by day, week, vehicle or another key. */
export interface Overview extends Section {
  columns: Column[];
  /** Whether each row equals the totals that one section shows. */
  repeatsSectionTotals?: boolean;
}

export interface ReportContent {
  /** The totals of the whole range, for the reports that list activities. */
  totals?: Totals;
  figures: Figure[];
  /** What the reader must know about the data and the method. */
  notes: Note[];
  overview: Overview;
  /** Shared by all sections. They depend only on the report type, so that one CSV fits all holders. */
  columns: Column[];
  sections: Section[];
  /** Whether the PDF has room for the driver's remarks on each row, and signature lines. */
  requiresSignatures?: boolean;
}

export interface Report extends ReportContent {
  type: ReportType;
  title: string;
  /** The label, if any, and the name on the card. */
  holderName: string;
  maskedCardNumber: string;
  range: DateRange;
}
