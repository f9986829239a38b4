import {explainWarning, listWarningNotes} from '../../src/components/warnings/warningTexts';
import {createFormatter, type Formatter} from '../../src/i18n/formatter';
import {createI18n} from '../../src/i18n/i18n';
import type {RuleName} from '../../src/rules/warningTypes';
import {
  createFullDays,
  createReducedDays,
  createRestedTimeline,
  createShortDays,
  findAllWarnings,
  repeatEntries,
  type Entry,
} from '../rules/scenario';

const TEN_HOUR_DAY: Entry[] = [
  ['driving', 270],
  ['break', 45],
  ['driving', 270],
  ['break', 45],
  ['driving', 60],
  ['break', 750],
];
/** A week whose weekly rest lasts 24 h, and whose daily rests can repay 2 h each. */
const REDUCED_WEEK: Entry[] = [
  ...repeatEntries(5, ['work', 780], ['break', 660]),
  ['work', 600],
  ['break', 1440],
  ['work', 180],
  ['break', 660],
];

let formatter: Formatter;

beforeAll(async () => {
  const {t} = await createI18n('en');
  formatter = createFormatter({t, languageTag: 'en', timeZone: 'UTC', uses24HourClock: true});
});

function findWarning(rule: RuleName, entries: Entry[]) {
  const warnings = findAllWarnings(createRestedTimeline(...entries));
  const warning = warnings.find(candidate => candidate.rule === rule);
  if (!warning) {
    throw new Error(`entries give no ${rule} warning, only: ${warnings.map(({id}) => id)}`);
  }
  return warning;
}

describe('explainWarning', () => {
  it.each<[RuleName, string, Entry[]]>([
    ['continuousDriving', 'No break is recorded', [['driving', 300]]],
    [
      'continuousDriving',
      'Your longest break was 14 min',
      [
        ['driving', 200],
        ['break', 14],
        ['driving', 100],
      ],
    ],
    [
      'continuousDriving',
      'Your break of 30 min (09:20 – 09:50) counts as the first part',
      [
        ['driving', 200],
        ['break', 30],
        ['driving', 100],
      ],
    ],
    ['dailyDriving', 'Even with an extension, the limit is 10 h', [['driving', 601]]],
    [
      'dailyDriving',
      'both 10 h days of that week, so the limit was 9 h',
      repeatEntries(3, ...TEN_HOUR_DAY),
    ],
    ['weeklyDriving', 'You drove 63 h in one week', createFullDays(7)],
    ['fortnightDriving', '63 h in one week and 36 h in the next, 99 h in all', createFullDays(11)],
    [
      'dailyRest',
      'Your 24 hours began Mon 12 Jan, 06:00. You rested from Mon 12 Jan, 21:22, so only 8 h 38 min fell inside them; 9 h are required.',
      [
        ['work', 922],
        ['break', 660],
        ['work', 60],
      ],
    ],
    [
      'dailyRest',
      'began Mon 12 Jan, 16:00 and lasted 8 h',
      [
        ['work', 600],
        ['break', 480],
        ['work', 600],
      ],
    ],
    ['dailyRest', 'No rest is recorded in them', [['work', 1500]]],
    ['dailyRest', 'Your 30 hours as a crew began', [['driving', 1900, {crew: true}]]],
    ['dailyRest', 'all three reductions', [...createReducedDays(4), ['work', 60]]],
    ['weeklyRestLate', '(Sun 18 Jan, 06:00), but 152 h passed', createShortDays(7)],
    ['weeklyRestShort', 'need two weekly rests of at least 24 h', createShortDays(15)],
    [
      'weeklyRestShort',
      'at least 45 h. Your longest lasted 24 h',
      repeatEntries(4, ...REDUCED_WEEK),
    ],
    [
      'weeklyRestCompensation',
      'lasted 24 h, which is 21 h less than 45 h',
      repeatEntries(5, ...REDUCED_WEEK),
    ],
  ])('explains %s with "%s"', (rule, expected, entries) => {
    const sentences = explainWarning(findWarning(rule, entries), formatter);

    expect(sentences.join(' ').replaceAll('\u00a0', ' ')).toContain(expected);
  });
});

describe('listWarningNotes', () => {
  it('names the derogation for two reduced weekly rests in a row', () => {
    const warning = findWarning('weeklyRestShort', repeatEntries(4, ...REDUCED_WEEK));

    expect(listWarningNotes(warning, formatter)).toEqual([
      expect.stringContaining('international goods transport'),
    ]);
  });
});
