export { EventRow } from './components/EventRow';
export { buildEventListPrefetches } from './eventQueries';
