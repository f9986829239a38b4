import {screen, within} from '@testing-library/react-native';
import {buildCardFile} from './cardBuilder/buildCardFile';
import type {CardOptions} from './cardBuilder/types';
import {openTab, pressControl, renderApp, type PhoneOptions} from './renderApp';

/** Driving from 08:00 to 12:30 UTC and a break until 13:15 on Tuesday 23 June 2026. */
export const MORNING_SHIFT_CARD: CardOptions = {
  startTime: '2026-06-23T08:00Z',
  activities: [
    ['driving', 270],
    ['break', 45],
  ],
};

export async function openCalendar(card: CardOptions, options?: PhoneOptions) {
  const phone = await renderApp({cards: [buildCardFile(card)], ...options});
  await openTab('Calendar');
  return phone;
}

/** Presses the month cell of a date such as `Tuesday 23 June 2026`. */
export function pressDayCell(fullDate: string) {
  return pressControl(new RegExp(`^${fullDate}\\.`));
}

/** Opens Day detail for Tuesday 23 June 2026. */
export async function openTuesday(card: CardOptions, options?: PhoneOptions) {
  await openCalendar(card, options);
  await pressDayCell('Tuesday 23 June 2026');
}

/** The first rendered row of the timeline that contains `text`. */
export function getTimelineEntry(text: string | RegExp) {
  return screen.getAllByTestId('timeline-entry').find(row => within(row).queryByText(text));
}
