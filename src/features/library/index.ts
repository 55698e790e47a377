export { EditorLayout } from './components/EditorLayout';
export { IngredientPickerSheet } from './components/IngredientPickerSheet';
export { PackageTile } from './components/PackageTile';
export { QuantityInput } from './components/QuantityInput';
export { RecipePickerSheet } from './components/RecipePickerSheet';
export { useShareOrderLink } from './hooks/useShareOrderLink';
