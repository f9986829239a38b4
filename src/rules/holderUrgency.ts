import type {CardHolder, EpochMinute} from '../timeline/types';
import {getReminders, type Reminders} from './reminders';

/** Why a holder needs attention, most urgent first. */
const CONCERNS = [
  'downloadOverdue',
  'cardExpired',
  'downloadDue',
  'cardExpiring',
  'warnings',
] as const;

export type Concern = (typeof CONCERNS)[number];

export interface RankedHolder {
  holder: CardHolder;
  reminders: Reminders;
  /** Null until it has been counted. */
  warningCount: number | null;
  /** Most urgent first; empty if the holder needs no attention. */
  concerns: Concern[];
}

function listConcerns({download, expiry}: Reminders, warningCount: number | null): Concern[] {
  const applies: Record<Concern, boolean> = {
    downloadOverdue: download?.state === 'passed',
    cardExpired: expiry?.state === 'passed',
    downloadDue: download?.state === 'near',
    cardExpiring: expiry?.state === 'near',
    warnings: (warningCount ?? 0) > 0,
  };
  return CONCERNS.filter(concern => applies[concern]);
}

function getConcernIndex({concerns}: RankedHolder): number {
  return concerns.length > 0 ? CONCERNS.indexOf(concerns[0]) : CONCERNS.length;
}

/** Orders holders with the same first concern: the lower value is the more urgent. */
function getSortValue({concerns, reminders, warningCount}: RankedHolder): number {
  switch (concerns.at(0)) {
    case 'cardExpired':
    case 'cardExpiring':
      return reminders.expiry?.time ?? 0;
    case 'warnings':
      return -(warningCount ?? 0);
    default:
      return reminders.download?.time ?? 0;
  }
}

export function rankHoldersByUrgency(
  holders: CardHolder[],
  warningCountByHolderId: Partial<Record<string, number>>,
  currentTime: EpochMinute,
): RankedHolder[] {
  return holders
    .map(holder => {
      const reminders = getReminders(holder, currentTime);
      const warningCount = warningCountByHolderId[holder.id] ?? null;
      return {holder, reminders, warningCount, concerns: listConcerns(reminders, warningCount)};
    })
    .sort((a, b) => getConcernIndex(a) - getConcernIndex(b) || getSortValue(a) - getSortValue(b));
}
