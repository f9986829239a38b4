import type {DateTimePickerProps} from '../../src/services/types';

export const INITIAL_DATE = new Date('2026-06-15T10:00:00Z');
export const SELECTED_DATE = new Date('2026-06-20T10:00:00Z');

export function createPickerProps(
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  return {
    mode: 'date',
    value: INITIAL_DATE,
    timeZone: 'Europe/Lisbon',
    uses24HourClock: true,
    title: 'First day',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
