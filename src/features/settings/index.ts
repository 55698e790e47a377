export { AddressFields } from './components/AddressFields';
