export { AllergensTab, DIETARY_NOTE_PAGE_SIZE } from './components/allergens/AllergensTab';
export { GuestsTab } from './components/GuestsTab';
