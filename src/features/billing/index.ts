export { EventInvoices } from './components/EventInvoices';
export { PaymentsTab } from './components/PaymentsTab';
export { useOpenInvoice } from './hooks/useOpenInvoice';
