import {createSampleFiles} from '../../dev/samples/createSampleFiles';
import {generateDownloads} from '../../dev/samples/generateDownloads';
import type {DriverCard} from '../../src/card/types';
import {getCoveredPeriod} from '../../src/timeline/buildTimeline';
import {parseCard} from './fixtures';

const NOW_MILLISECONDS = Date.parse('2026-10-14T13:30:00Z');

function getMinutesSinceDataEnd(card: DriverCard, nowMilliseconds: number) {
  return nowMilliseconds / 60_000 - (getCoveredPeriod(card.days)?.endTime ?? 0);
}

describe.each(['2026-10-14T13:30:00Z', '2027-01-10T23:59:00Z', '2027-03-29T00:03:00Z'])(
  'the samples at %s',
  now => {
    const cards = createSampleFiles(Date.parse(now)).map(({bytes}) => parseCard(bytes));

    test('parse without damage', () => {
      expect(cards.map(card => card.damage)).toEqual([null, null, null, null]);
    });

    test('end a few minutes earlier', () => {
      expect(cards.map(card => getMinutesSinceDataEnd(card, Date.parse(now)))).toEqual([
        6, 6, 6, 6,
      ]);
    });
  },
);

test('the samples are deterministic', () => {
  const [first, second] = [0, 1].map(() =>
    Buffer.concat(createSampleFiles(NOW_MILLISECONDS).map(({bytes}) => bytes)),
  );
  expect(first.equals(second)).toBe(true);
});

test('the distances of the days add up to those of the vehicle uses', () => {
  const {days, vehicleUses} = parseCard(createSampleFiles(NOW_MILLISECONDS)[1].bytes);
  const lastDaySeconds = days[days.length - 1].epochDay * 86_400;
  const odometerKm = vehicleUses
    .filter(use => use.firstUseSeconds < lastDaySeconds)
    .reduce((sum, use) => sum + Number(use.odometerEndKm) - Number(use.odometerBeginKm), 0);
  expect(days.slice(0, -1).reduce((sum, day) => sum + day.distanceKm, 0)).toBe(odometerKm);
});

test('generated downloads together cover dayCount days', () => {
  const downloads = generateDownloads({seed: 7, endMilliseconds: NOW_MILLISECONDS, dayCount: 500});
  const cards = downloads.map(parseCard);
  expect(new Set(cards.flatMap(card => card.days.map(day => day.epochDay))).size).toBe(500);
  expect(cards.filter(card => card.damage !== null)).toEqual([]);
});
