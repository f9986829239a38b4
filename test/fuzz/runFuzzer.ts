/**
 * Usage: npm run test:fuzz -- [first seed] [seed count]
 *
 * The cases run in a worker, so that this thread can stop one that hangs or exhausts its memory.
 */
import {isMainThread, parentPort, Worker, workerData} from 'node:worker_threads';
import {createImportContext} from '../support/testDatabase';
import {createTestFormatter} from '../support/testFormatter';

const CASE_TIMEOUT_MILLISECONDS = 10_000;
const HEAP_LIMIT_MEGABYTES = 512;

interface SeedRange {
  firstSeed: number;
  seedCount: number;
}

async function runCases({firstSeed, seedCount}: SeedRange): Promise<void> {
  const {checkMutation} = await import('./checkMutation');
  const context = await createImportContext();
  const formatter = await createTestFormatter({timeZone: 'Europe/Berlin'});
  const countByOutcome: Record<string, number> = {failed: 0};
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    parentPort!.postMessage(seed);
    const outcome = await checkMutation(context, formatter, seed).catch(error => {
      console.error(`Seed ${seed}: ${error.stack}`);
      return 'failed';
    });
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  console.log(countByOutcome);
  process.exitCode = countByOutcome.failed > 0 ? 1 : 0;
}

function superviseWorker(seedRange: SeedRange): void {
  const worker = new Worker(__filename, {
    workerData: seedRange,
    resourceLimits: {maxOldGenerationSizeMb: HEAP_LIMIT_MEGABYTES},
  });
  let timeout: NodeJS.Timeout | undefined;
  worker.on('message', seed => {
    clearTimeout(timeout);
    timeout = setTimeout(() => {
      console.error(`Seed ${seed} ran for more than ${CASE_TIMEOUT_MILLISECONDS} ms`);
      process.exit(1);
    }, CASE_TIMEOUT_MILLISECONDS);
  });
  worker.on('exit', exitCode => {
    clearTimeout(timeout);
    process.exitCode = exitCode;
  });
}

if (isMainThread) {
  const [firstSeed = 1, seedCount = 100_000] = process.argv.slice(2).map(Number);
  superviseWorker({firstSeed, seedCount});
} else {
  runCases(workerData);
}
