/** Long histories for the benchmark and for tests of many overlapping imports. */
import type {CardIdentification} from '../../src/card/types';
import {
  convertMillisecondsToTime,
  getEpochDay,
  MINUTES_PER_DAY,
  SECONDS_PER_MINUTE,
} from '../../src/timeline/time';
import type {CardOptions} from '../../test/support/cardBuilder/types';
import {type DriverProfile, INTERNATIONAL_PROFILE} from './profiles';
import {downloadCard, simulateDriver} from './simulateDriver';

export interface DownloadSeriesOptions {
  seed: number;
  identification?: Partial<CardIdentification>;
  /** The end of the last download's data. */
  endMilliseconds: number;
  /** At least 2. The parser skips days before 2005, so a long series must end late enough. */
  dayCount: number;
  /** The time between downloads. Default: 56, within which no record file overflows. */
  intervalDays?: number;
}

/** About 26 activity changes a day, and enough events to fill their files. */
const BUSY_PROFILE: DriverProfile = {
  ...INTERNATIONAL_PROFILE,
  style: {drivingMinutes: [425, 510], manoeuvreCount: [4, 6]},
  eventPercent: 25,
};

/** Successive, overlapping downloads of one version 2 card, oldest first. */
export function generateDownloads(options: DownloadSeriesOptions): Uint8Array[] {
  const {seed, identification, endMilliseconds, dayCount, intervalDays = 56} = options;
  if (dayCount < 2) {
    throw new RangeError(`dayCount must be at least 2, but is ${dayCount}`);
  }
  const endTime = convertMillisecondsToTime(endMilliseconds);
  const startTime = (getEpochDay(endTime) - dayCount + 1) * MINUTES_PER_DAY;
  const cardOptions: CardOptions = {
    identification: {
      issueSeconds: startTime * SECONDS_PER_MINUTE,
      expirySeconds: (endTime + 365 * MINUTES_PER_DAY) * SECONDS_PER_MINUTE,
      ...identification,
    },
  };
  const downloads: Uint8Array[] = [];
  const tachograph = simulateDriver({...BUSY_PROFILE, seed}, {startTime, endTime}, current => {
    if (current.time >= startTime + (downloads.length + 1) * intervalDays * MINUTES_PER_DAY) {
      downloads.push(downloadCard(current, {...cardOptions, runningActivity: 'break'}));
    }
  });
  return [...downloads, downloadCard(tachograph, cardOptions)];
}
