export { prefetchAllergens } from './components/allergens/allergenPrefetch';
export { AllergensTab } from './components/allergens/AllergensTab';
export { GuestsTab } from './components/GuestsTab';
