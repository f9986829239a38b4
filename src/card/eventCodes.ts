/** EventFaultType (Annex IC, Appendix 1, 2.70). Later generations only add codes. */

/** The codes that the regulation describes, as two upper-case hexadecimal digits. */
// prettier-ignore
export const DESCRIBED_EVENT_CODES = [
  // General events
  '00', '01', '02', '03', '04', '05', '06', '07', '08', '09', '0A', '0B', '0C', '0D', '0E', '0F',
  // Security events of the vehicle unit
  '10', '11', '12', '13', '14', '15', '16', '17', '18', '19', '1A', '1B', '1C',
  // Security events of the motion sensor
  '20', '21', '22', '23', '24', '25',
  // Equipment faults
  '30', '31', '32', '33', '34', '35', '36', '37', '38', '39', '3A',
  // Card faults
  '40',
] as const;

export type EventCodeKey = (typeof DESCRIBED_EVENT_CODES)[number] | 'reserved' | 'manufacturer';

const FIRST_MANUFACTURER_CODE = 0x80;

/** The key of the description of an event or fault `code`. */
export function getEventCodeKey(code: number): EventCodeKey {
  if (code >= FIRST_MANUFACTURER_CODE) {
    return 'manufacturer';
  }
  return DESCRIBED_EVENT_CODES.find(key => parseInt(key, 16) === code) ?? 'reserved';
}
