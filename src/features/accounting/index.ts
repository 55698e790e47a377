export { InvoiceSyncCard } from './components/InvoiceSyncCard';
