import calendar from './drafts/calendar.json';
import dashboard from './drafts/dashboard.json';
import holders from './drafts/holders.json';
import importTexts from './drafts/import.json';
import map from './drafts/map.json';
import reports from './drafts/reports.json';
import base from './languages/en.json';

export default {...base, ...calendar, ...dashboard, ...holders, ...importTexts, ...map, ...reports};
