export { IngredientPickerSheet } from './components/IngredientPickerSheet';
export { PackageTile } from './components/PackageTile';
export { RecipePickerSheet } from './components/RecipePickerSheet';
export { useShareOrderLink } from './hooks/useShareOrderLink';
