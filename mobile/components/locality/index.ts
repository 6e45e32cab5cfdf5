export { LanguageField } from './LanguageField';
export { LocalityChips } from './LocalityChips';
