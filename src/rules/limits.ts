/** The limits of Regulation (EC) 561/2006. A value equal to a limit is lawful. */

// Art. 7: breaks.
export const MAX_CONTINUOUS_DRIVING_MINUTES = 270;
export const FULL_BREAK_MINUTES = 45;
export const FIRST_BREAK_PART_MINUTES = 15;
export const SECOND_BREAK_PART_MINUTES = 30;

// Art. 6: driving time.
export const MAX_DAILY_DRIVING_MINUTES = 9 * 60;
export const MAX_EXTENDED_DAILY_DRIVING_MINUTES = 10 * 60;
export const MAX_EXTENSION_COUNT = 2;
export const MAX_WEEKLY_DRIVING_MINUTES = 56 * 60;
export const MAX_FORTNIGHT_DRIVING_MINUTES = 90 * 60;
/** Implementing Decision C(2011) 3759: an insufficient rest this long ends the daily driving. */
export const DRIVING_PERIOD_END_REST_MINUTES = 7 * 60;

// Art. 4(g) and 8(2) to 8(5): daily rest.
export const DAILY_WINDOW_MINUTES = 24 * 60;
export const CREW_DAILY_WINDOW_MINUTES = 30 * 60;
export const CREW_OPTIONAL_MINUTES = 60;
export const REGULAR_DAILY_REST_MINUTES = 11 * 60;
export const REDUCED_DAILY_REST_MINUTES = 9 * 60;
export const SPLIT_REST_FIRST_PART_MINUTES = 3 * 60;
export const MAX_REDUCTION_COUNT = 3;

// Art. 4(h) and 8(6) to 8(9): weekly rest.
export const REGULAR_WEEKLY_REST_MINUTES = 45 * 60;
export const REDUCED_WEEKLY_REST_MINUTES = 24 * 60;
/** A rest this long counts as a regular weekly rest in every week that it overlaps. */
export const DOUBLE_WEEKLY_REST_MINUTES = REGULAR_WEEKLY_REST_MINUTES + REDUCED_WEEKLY_REST_MINUTES;
export const MAX_WEEKLY_REST_INTERVAL_MINUTES = 6 * 24 * 60;
export const COMPENSATION_WEEK_COUNT = 3;

// Art. 9(1): ferry and train.
export const MAX_FERRY_INTERRUPTION_COUNT = 2;
export const MAX_FERRY_INTERRUPTION_MINUTES = 60;
export const REGULAR_WEEKLY_REST_CROSSING_MINUTES = 8 * 60;
/** How long after a first-generation crossing record the rest on board may start. */
export const MAX_FERRY_BOARDING_MINUTES = 60;
