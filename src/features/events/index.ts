export { EventRow } from './components/list/EventRow';
export { buildEventListPrefetches } from './eventQueries';
