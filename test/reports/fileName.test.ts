import {createSafeFileName} from '../../src/reports/fileName';

describe('createSafeFileName', () => {
  it('transliterates names', () => {
    expect(createSafeFileName(['Paweł Woźniak', 'Иван', '2026-06-01'], 'pdf')).toBe(
      'Pawel-Wozniak_Ivan_2026-06-01.pdf',
    );
  });

  it.each(['../../secret', 'a#b?c%d', 'a\\b:c*d', '"\n\0', '-rf'])('makes %j harmless', text => {
    expect(createSafeFileName([text], 'csv')).toMatch(/^\w[\w-]*\.csv$/);
  });

  it('bounds the length of a part', () => {
    expect(createSafeFileName(['a'.repeat(500)], 'pdf')).toHaveLength(64);
  });
});
