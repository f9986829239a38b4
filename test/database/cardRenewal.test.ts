import {listCardHolders} from '../../src/database/cardHolders';
import {loadHistory} from '../../src/database/loadHistory';
import {findWarnings} from '../../src/rules/findWarnings';
import {summarizeDays} from '../../src/timeline/totals';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {createImportContext, importCard} from '../support/testDatabase';
import {parseTime} from '../support/times';

const DAY = {
  startTime: parseTime('2026-06-22T00:00:00Z'),
  endTime: parseTime('2026-06-23T00:00:00Z'),
};

// The old card is withdrawn at 09:00. On the new one the morning is entered by hand as rest.
const oldCard = buildCardFile({
  identification: {cardNumber: 'PT00000012344210'},
  startTime: '2026-06-22T06:00:00Z',
  activities: [['driving', 180]],
  runningActivity: 'unknown',
});
const renewedCard = buildCardFile({
  identification: {cardNumber: 'PT00000012344201'},
  startTime: '2026-06-22T09:10:00Z',
  activities: [
    ['driving', 120],
    ['break', 60],
  ],
});

async function importBothCards(files = [oldCard, renewedCard]) {
  const context = await createImportContext();
  for (const bytes of files) {
    await importCard(context, bytes);
  }
  const holders = await listCardHolders(context.database);
  return {holders, history: await loadHistory(context.database, holders[0].id, DAY)};
}

describe('a change of card in the middle of a day', () => {
  it('continues one card holder, described by the newer card', async () => {
    const {holders} = await importBothCards([renewedCard, oldCard]);

    expect(holders).toEqual([expect.objectContaining({cardNumber: 'PT00000012344201'})]);
  });

  it('prefers the inserted old card to a manual entry on the new one', async () => {
    const {history} = await importBothCards();

    const [day] = summarizeDays(history, {firstDate: '2026-06-22', lastDate: '2026-06-22'}, 'UTC');

    expect(day.totals.minutes).toMatchObject({driving: 300, unknown: 0});
  });

  it('applies the rules across the change', async () => {
    const {history} = await importBothCards();

    expect(findWarnings(history.timeline, DAY)).toEqual([
      expect.objectContaining({rule: 'continuousDriving', actualMinutes: 300}),
    ]);
  });

  it('keeps apart two drivers of different nations who have the same card number', async () => {
    const {holders} = await importBothCards([
      buildCardFile(),
      buildCardFile({identification: {issuingNation: 'ES'}}),
    ]);

    expect(holders).toHaveLength(2);
  });
});
