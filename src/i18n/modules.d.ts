// These modules are imported for their side effect and ship no types.
declare module 'moment/locale/*';
declare module 'intl-pluralrules';
