import type {CardIdentification} from '../card/types';

export const MAX_LABEL_LENGTH = 60;

const DRIVER_ID_LENGTH = 14;
const VISIBLE_CHARACTER_COUNT = 4;

type HolderName = Pick<CardIdentification, 'surname' | 'firstNames' | 'cardNumber'> & {
  label?: string | null;
};

/** The part of the card number that stays the same when a card is renewed or replaced. */
export function getDriverId(cardNumber: string): string {
  return cardNumber.slice(0, DRIVER_ID_LENGTH);
}

/** Orders one driver's cards: by renewal index, then by replacement index, which a renewal resets. */
export function getCardRank(cardNumber: string): number {
  const [replacementIndex, renewalIndex] = [...cardNumber.slice(DRIVER_ID_LENGTH).padEnd(2)];
  return renewalIndex.charCodeAt(0) * 0x10000 + replacementIndex.charCodeAt(0);
}

export function maskCardNumber(cardNumber: string): string {
  return `•••• •••• •••• ${cardNumber.slice(-VISIBLE_CHARACTER_COUNT)}`;
}

/** The name on the card, or the masked number if the card has none. */
export function getCardName({firstNames, surname, cardNumber}: HolderName): string {
  return `${firstNames} ${surname}`.trim() || maskCardNumber(cardNumber);
}

export function getDisplayName(holder: HolderName): string {
  return holder.label ?? getCardName(holder);
}
