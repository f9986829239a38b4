/** The cards that the preview's file picker offers. All people and vehicles are fictitious. */
import {SECONDS_PER_DAY} from '../../src/card/primitives';
import type {CardIdentification} from '../../src/card/types';
import {
  convertMillisecondsToTime,
  getEpochDay,
  getUtcWeekStart,
  MINUTES_PER_WEEK,
} from '../../src/timeline/time';
import type {EpochMinute} from '../../src/timeline/types';
import {
  CREW_PROFILE,
  type DriverProfile,
  INTERNATIONAL_PROFILE,
  REGIONAL_PROFILE,
} from './profiles';
import {downloadCard, simulateDriver} from './simulateDriver';
import type {Tachograph} from './Tachograph';

export interface SampleFile {
  id: 'international' | 'regional' | 'crew-1' | 'crew-2';
  title: string;
  fileName: string;
  bytes: Uint8Array;
}

const MINUTES_SINCE_DOWNLOAD = 6;
const CARD_VALIDITY_DAYS = 5 * 365;

function simulateWeeks(
  profile: DriverProfile,
  weekCount: number,
  endTime: EpochMinute,
): Tachograph {
  const startTime = getUtcWeekStart(endTime) - weekCount * MINUTES_PER_WEEK;
  return simulateDriver(profile, {startTime, endTime});
}

function getValidity(endTime: EpochMinute, remainingDays: number): Partial<CardIdentification> {
  const expirySeconds = (getEpochDay(endTime) + remainingDays) * SECONDS_PER_DAY;
  return {issueSeconds: expirySeconds - CARD_VALIDITY_DAYS * SECONDS_PER_DAY, expirySeconds};
}

/** Each card ends a few minutes before `nowMilliseconds`, in the middle of a lawful shift. */
export function createSampleFiles(nowMilliseconds: number): SampleFile[] {
  const endTime = convertMillisecondsToTime(nowMilliseconds) - MINUTES_SINCE_DOWNLOAD;
  const date = new Date(nowMilliseconds).toISOString().slice(0, 10).replace(/-/g, '');
  const crew = simulateWeeks(CREW_PROFILE, 12, endTime);
  return [
    {
      id: 'international',
      title: 'Marta Costa: international, smart card version 2',
      fileName: `C_${date}_M_Costa.DDD`,
      bytes: downloadCard(simulateWeeks(INTERNATIONAL_PROFILE, 34, endTime), {
        identification: getValidity(endTime, 890),
      }),
    },
    {
      id: 'regional',
      title: 'Paweł Woźniak: regional, first-generation card',
      fileName: `C_${date}_P_Wozniak.DDD`,
      bytes: downloadCard(simulateWeeks(REGIONAL_PROFILE, 20, endTime), {
        format: 'gen1',
        identification: {
          cardNumber: '1790412057310002',
          issuingNation: 'PL',
          surname: 'Woźniak',
          firstNames: 'Paweł',
          ...getValidity(endTime, 21),
        },
      }),
    },
    {
      id: 'crew-1',
      title: 'Ștefan Munteanu: crew with ferry crossings, smart card version 2',
      fileName: `C_${date}_S_Munteanu.DDD`,
      bytes: downloadCard(
        crew,
        {
          identification: {
            cardNumber: '00000000K7R41000',
            issuingNation: 'RO',
            surname: 'Munteanu',
            firstNames: 'Ștefan',
            ...getValidity(endTime, 1240),
          },
        },
        0,
      ),
    },
    {
      id: 'crew-2',
      title: 'Ioana Bălan: crew with ferry crossings, smart card version 1',
      fileName: `C_${date}_I_Balan.DDD`,
      bytes: downloadCard(
        crew,
        {
          format: 'gen2v1',
          identification: {
            cardNumber: '00000000H2D96001',
            issuingNation: 'RO',
            surname: 'Bălan',
            firstNames: 'Ioana',
            ...getValidity(endTime, 310),
          },
        },
        1,
      ),
    },
  ];
}
