export { AddressFields } from './components/AddressFields';
export { MissingSettingsNotices } from './components/MissingSettingsNotices';
