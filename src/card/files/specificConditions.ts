/**
 * EF Specific_Conditions (0522): SpecificConditionRecord, Annex IC, Appendix 1, 2.152. Only the
 * second generation has a pointer.
 *
 * Time 0+4, condition 4+1.
 */
import type {ElementaryFile} from '../blocks';
import type {ConditionType, SpecificCondition} from '../types';
import {readRecords, type RecordLayout} from './recordFile';

const LAYOUT_BY_GENERATION: Record<1 | 2, RecordLayout> = {
  1: {pointerBytes: 0, recordBytes: 5, timeOffset: 0},
  2: {pointerBytes: 2, recordBytes: 5, timeOffset: 0},
};

const TYPES_BY_GENERATION: Record<1 | 2, Readonly<Record<number, ConditionType>>> = {
  1: {1: 'outOfScopeBegin', 2: 'outOfScopeEnd', 3: 'ferryInstant'},
  2: {1: 'outOfScopeBegin', 2: 'outOfScopeEnd', 3: 'ferryBegin', 4: 'ferryEnd'},
};

/** Records with a reserved code are skipped. */
export function readConditions(file: ElementaryFile, generation: 1 | 2): SpecificCondition[] {
  return readRecords(file, LAYOUT_BY_GENERATION[generation], (offset, timeSeconds) => {
    const type = TYPES_BY_GENERATION[generation][file.bytes[offset + 4]];
    return type ? {timeSeconds, type, occurrenceIndex: 0} : null;
  });
}
