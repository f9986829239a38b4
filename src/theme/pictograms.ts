import type {ActivityCategory} from '../timeline/totals';

/** The tachograph's activity symbols as stroked SVG paths in a 24 by 24 box. */
export const PICTOGRAM_PATHS: Record<ActivityCategory, string> = {
  driving:
    'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18M12 9.8a2.2 2.2 0 1 0 0 4.4a2.2 2.2 0 1 0 0-4.4' +
    'M3.4 10.4l6.4 1.2M20.6 10.4l-6.4 1.2M12 14.2V21',
  work: 'M5 20L17.5 7M19 20L6.5 7M14.5 4l6.5 6.2M9.5 4L3 10.2',
  availability: 'M4.5 4.5h15v15h-15zM4.5 19.5l15-15',
  break: 'M5 7h11v6a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4zM16 8.5h1.8a2.4 2.4 0 0 1 0 4.8H16M4 20.5h14',
  rest: 'M4 5.5v13M4 13h16v5.5',
  unknown: 'M8 8.5a4 4 0 1 1 6.2 3.35C12.9 12.7 12 13.4 12 15M12 19v.2',
};
