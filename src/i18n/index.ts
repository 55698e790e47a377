export * from './calendarDates';
export * from './instants';
export * from './languages';
export * from './LocaleProvider';
export * from './textDirection';
