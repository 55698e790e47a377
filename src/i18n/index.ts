export * from './calendarDates';
export * from './languages';
export * from './LocaleProvider';
export * from './text';
