export { AddressFields } from './components/AddressFields';
export { useCountryOptions } from './hooks/useCountryOptions';
