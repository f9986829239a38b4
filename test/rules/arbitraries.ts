/** Random histories that lie close to the limits, with crews, ferries and reduced rests. */
import fc from 'fast-check';
import {createTimeline, DUTY_START_TIME} from './scenario';
import type {Entry, Flags} from './scenario';

function createMinutesArbitrary(max: number, ...limits: number[]) {
  const nearLimits = limits.flatMap(limit => [limit - 1, limit, limit, limit + 1]);
  return fc.oneof(fc.integer({min: 1, max}), fc.constantFrom(...nearLimits));
}

function createEntryArbitrary(activity: Entry[0], minutes: fc.Arbitrary<number>, flags?: Flags) {
  return minutes.map((value): Entry => [activity, value, flags]);
}

const breakMinutes = createMinutesArbitrary(200, 15, 30, 45, 180);
const restMinutes = fc.oneof(
  {weight: 8, arbitrary: fc.integer({min: 540, max: 1000})},
  {weight: 2, arbitrary: createMinutesArbitrary(700, 420, 540, 660)},
  {weight: 2, arbitrary: fc.integer({min: 1440, max: 2800})},
  {weight: 1, arbitrary: createMinutesArbitrary(5000, 1440, 2700, 4140)},
);

const stint = fc.tuple(
  createEntryArbitrary('driving', createMinutesArbitrary(280, 60, 270)),
  fc.oneof(
    {weight: 6, arbitrary: createEntryArbitrary('break', breakMinutes)},
    {weight: 1, arbitrary: createEntryArbitrary('unknown', breakMinutes)},
    {weight: 2, arbitrary: createEntryArbitrary('work', breakMinutes)},
    {weight: 2, arbitrary: createEntryArbitrary('availability', breakMinutes)},
    {weight: 1, arbitrary: createEntryArbitrary('driving', breakMinutes, {outOfScope: true})},
  ),
);

const duty = fc
  .tuple(fc.array(stint, {minLength: 1, maxLength: 3}), fc.nat(5))
  .map(([stints, crewChance]) =>
    stints
      .flat()
      .map(([activity, minutes, flags]): Entry => [
        activity,
        minutes,
        {...flags, crew: crewChance === 0},
      ]),
  );

const interruption = createEntryArbitrary('driving', createMinutesArbitrary(40, 30));
const ferryRestPart = createMinutesArbitrary(900, 480);
const rest: fc.Arbitrary<Entry[]> = fc.oneof(
  {weight: 6, arbitrary: fc.tuple(createEntryArbitrary('break', restMinutes))},
  {weight: 1, arbitrary: fc.tuple(createEntryArbitrary('unknown', restMinutes))},
  {
    weight: 1,
    arbitrary: fc.tuple(
      createEntryArbitrary('break', ferryRestPart),
      interruption,
      createEntryArbitrary('break', ferryRestPart, {ferry: true}),
      interruption,
      createEntryArbitrary('break', restMinutes),
    ),
  },
);

/** A history of up to `maxDayCount` duties that starts at any time of the week and ends anywhere. */
export function createTimelineArbitrary(maxDayCount: number) {
  return fc
    .record({
      offsetMinutes: fc.nat(7 * 1440),
      days: fc.array(fc.tuple(duty, rest), {minLength: 1, maxLength: maxDayCount, size: 'max'}),
      droppedEntryCount: fc.nat(5),
    })
    .map(({offsetMinutes, days, droppedEntryCount}) => {
      const entries = days.flat(2) as Entry[];
      const keptEntries = entries.slice(0, Math.max(1, entries.length - droppedEntryCount));
      return createTimeline(DUTY_START_TIME + offsetMinutes, keptEntries);
    });
}
