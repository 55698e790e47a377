export { EventRow } from './components/EventRow';
export { prefetchEvent, prefetchEventsTab } from './eventPrefetch';
