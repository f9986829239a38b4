import fc from 'fast-check';
import {generateDownloads} from '../../dev/samples/generateDownloads';
import {listCardHolders} from '../../src/database/cardHolders';
import {loadHistory} from '../../src/database/loadHistory';
import {summarizePeriod} from '../../src/timeline/totals';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {createImportContext, importCard} from '../support/testDatabase';
import {ALL_TIME, parseSeconds, parseTime} from '../support/times';

const startTime = '2026-06-22T06:00:00Z';
const firstUseSeconds = parseSeconds(startTime);

async function importDownloads(files: Uint8Array[]) {
  const context = await createImportContext();
  const summaries = [];
  for (const bytes of files) {
    summaries.push(await importCard(context, bytes));
  }
  const holders = await listCardHolders(context.database);
  const history = await loadHistory(context.database, holders[0].id, ALL_TIME);
  const {minutes} = summarizePeriod(history, holders[0].dataPeriod!).totals;
  return {summaries, holders, history, minutes};
}

describe('merging the downloads of one card', () => {
  const morningDownload = buildCardFile({
    startTime,
    activities: [['driving', 120]],
    vehicleUses: [{firstUseSeconds, lastUseSeconds: null, odometerEndKm: null}],
  });
  const laterDownload = buildCardFile({
    startTime,
    activities: [
      ['driving', 240],
      ['break', 1440],
    ],
    vehicleUses: [{firstUseSeconds, lastUseSeconds: firstUseSeconds + 3600, odometerEndKm: 900}],
  });

  it('counts the completed day as updated and the next day as new', async () => {
    const {summaries} = await importDownloads([morningDownload, laterDownload]);

    expect(summaries[1]).toMatchObject({dayCount: 2, newDayCount: 1, updatedDayCount: 1});
  });

  it('does not truncate a complete day when an older download is imported later', async () => {
    const {summaries, minutes} = await importDownloads([laterDownload, morningDownload]);

    expect(summaries[1]).toMatchObject({newDayCount: 0, updatedDayCount: 0});
    expect(minutes.driving).toBe(240);
  });

  it('keeps the closed form of a vehicle use when the open form is imported later', async () => {
    const {history} = await importDownloads([laterDownload, morningDownload]);

    expect(history.vehicleUses).toEqual([expect.objectContaining({odometerEndKm: 900})]);
  });

  it('keeps the copy with the most known minutes when a later download holds a fragment', async () => {
    const fragment = buildCardFile({
      startTime,
      activities: [
        ['unknown', 600],
        ['break', 3000],
      ],
    });

    const {minutes} = await importDownloads([laterDownload, fragment]);

    expect(minutes.driving).toBe(240);
  });

  it('keeps the VIN and the generation after a download by first-generation equipment', async () => {
    const vehicleUses = [{firstUseSeconds, vin: 'VF600000000000001'}];

    const {history, holders} = await importDownloads([
      buildCardFile({startTime, vehicleUses}),
      buildCardFile({startTime, vehicleUses, format: 'gen1'}),
    ]);

    expect(history.vehicleUses[0].vin).toBe('VF600000000000001');
    expect(holders[0].generation).toBe(2);
  });

  it('keeps two records of one application that have the same natural key', async () => {
    const event = {code: 7, beginSeconds: firstUseSeconds};

    const {history} = await importDownloads([
      buildCardFile({startTime, events: [event, event]}),
      buildCardFile({startTime, events: [event, event], runningActivity: 'break'}),
    ]);

    expect(history.events).toHaveLength(2);
  });

  it('gives the same history for any order of the same downloads', async () => {
    const downloads = generateDownloads({
      seed: 7,
      endMilliseconds: Date.parse('2026-06-25T12:00:00Z'),
      dayCount: 330,
      intervalDays: 75,
    });
    const {history: expectedHistory} = await importDownloads(downloads);
    const orders = fc.shuffledSubarray(downloads, {minLength: downloads.length});

    await fc.assert(
      fc.asyncProperty(orders, async order => {
        expect((await importDownloads(order)).history).toEqual(expectedHistory);
      }),
      {seed: 1, numRuns: 6},
    );
  });
});

describe('a damaged download', () => {
  const truncate = (bytes: Uint8Array) => bytes.slice(0, -1000);
  const buildDownload = (drivingMinutes: number, restMinutes: number) =>
    buildCardFile({
      startTime,
      activities: [
        ['driving', drivingMinutes],
        ['break', restMinutes],
      ],
    });

  it.each([false, true])(
    'does not change a complete day of an intact one (imported first: %s)',
    async isFirst => {
      const files = [buildDownload(240, 1440), truncate(buildDownload(100, 3000))];

      const {minutes} = await importDownloads(isFirst ? files.reverse() : files);

      expect(minutes.driving).toBe(240);
    },
  );

  it.each([false, true])(
    'completes a day that an intact one cut short (imported first: %s)',
    async isFirst => {
      const files = [buildDownload(60, 1), truncate(buildDownload(240, 3000))];

      const {minutes} = await importDownloads(isFirst ? files.reverse() : files);

      expect(minutes.driving).toBe(240);
    },
  );
});

describe('days without a record', () => {
  it('treats a date on which a vehicle was driven as lost', async () => {
    const days = [20600, 20610].map(epochDay => ({epochDay, activityWords: [0, 600]}));
    const vehicleUses = [{firstUseSeconds: 20605 * 86400, odometerBeginKm: 1, odometerEndKm: 500}];

    const {history} = await importDownloads([buildCardFile({days, vehicleUses})]);

    expect(history.lostPeriods).toEqual([{startTime: 20605 * 1440, endTime: 20606 * 1440}]);
  });

  const january = buildCardFile({startTime: '2026-01-05T06:00:00Z', activities: [['work', 60]]});
  const june = buildCardFile({startTime, activities: [['work', 60]]});

  it('marks the history as incomplete up to days that no download covers', async () => {
    const {history} = await importDownloads([january, june]);

    expect(history.timeline.completeSinceTime).toBe(parseTime('2026-06-22T00:00:00Z'));
  });

  it('treats dates that an undamaged download skips as days on which the card was not used', async () => {
    const days = [20600, 20610].map(epochDay => ({epochDay, activityWords: [0, 600]}));

    const {history} = await importDownloads([buildCardFile({days})]);

    expect(history.timeline.completeSinceTime).toBe(history.timeline.dataStartTime);
  });
});
