/** Checks real card files, which are not part of the repository, against their expected values. */
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {listCardHolders} from '../../src/database/cardHolders';
import {importCardFile} from '../../src/transfer/importCardFile';
import {createImportContext, importCard, NODE_CRYPTO} from '../support/testDatabase';
import {describeStoredCard} from './describeStoredCard';

const corpusDirectory = process.env.CARD_CORPUS_DIR;
if (!corpusDirectory) {
  throw new Error('Set CARD_CORPUS_DIR to a directory of NAME.ddd and NAME.expected.json files');
}
const fileNames = readdirSync(corpusDirectory).filter(name => /\.ddd$/i.test(name));

function readCorpusFile(name: string) {
  return readFileSync(path.join(corpusDirectory!, name));
}

async function describeImport(fileName: string) {
  const context = await createImportContext();
  const bytes = new Uint8Array(readCorpusFile(fileName));
  const result = await importCardFile(context, fileName, bytes);
  return result.status === 'rejected'
    ? {sizeBytes: bytes.length, sha256: NODE_CRYPTO.computeSha256(bytes), error: result.error.code}
    : describeStoredCard(context.database);
}

it.each(fileNames)('%s gives its expected values', async fileName => {
  const expected = JSON.parse(
    readCorpusFile(fileName.replace(/ddd$/i, 'expected.json')).toString(),
  );

  expect(await describeImport(fileName)).toEqual(expected);
});

// Two downloads of one card, of which the later holds worse copies of four days.
const REIMPORT_NAMES = ['es_g2v1_reimport_1.ddd', 'es_g2v1_reimport_2.ddd'];

if (REIMPORT_NAMES.every(name => fileNames.includes(name))) {
  it.each([REIMPORT_NAMES, [...REIMPORT_NAMES].reverse()])(
    '%s, then %s, keeps the best copy of each day',
    async (firstName, secondName) => {
      const context = await createImportContext();
      await importCard(context, readCorpusFile(firstName));
      await importCard(context, readCorpusFile(secondName));

      const {days} = await describeStoredCard(context.database);

      expect(await listCardHolders(context.database)).toHaveLength(1);
      expect(days).toHaveLength(256);
      expect(days.reduce((sum, day) => sum + day.drivingMinutes, 0)).toBe(20155);
    },
  );
}
