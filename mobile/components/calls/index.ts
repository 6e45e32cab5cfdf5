export { CallSheets } from './CallSheets';
