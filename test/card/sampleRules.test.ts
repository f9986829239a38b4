import {createSampleFiles} from '../../dev/samples/createSampleFiles';
import {analyzeCard} from '../support/analyzeCard';
import {parseCard} from './fixtures';

function evaluateCard(bytes: Uint8Array) {
  const {warnings, status} = analyzeCard(parseCard(bytes));
  return {
    rules: warnings.map(warning => warning.rule),
    drivingAllowedMinutes: status.drivingAllowedMinutes,
  };
}

describe.each(['2026-10-14T13:30:00Z', '2027-01-09T04:10:00Z', '2027-03-29T00:03:00Z'])(
  'the samples at %s',
  now => {
    const [international, ...others] = createSampleFiles(Date.parse(now)).map(({bytes}) =>
      evaluateCard(bytes),
    );

    test('the international driver has three infringements', () => {
      expect([...international.rules].sort()).toEqual([
        'continuousDriving',
        'dailyDriving',
        'dailyRest',
      ]);
    });

    test('the international driver has 90 minutes of driving left', () => {
      expect(international.drivingAllowedMinutes).toBe(90);
    });

    test('the other drivers have no infringement', () => {
      expect(others.flatMap(({rules}) => rules)).toEqual([]);
    });
  },
);
