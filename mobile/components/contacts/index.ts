export { AddByCodeSheet } from './AddByCodeSheet';
export { ContactEntry } from './ContactEntry';
export { OwnCode } from './OwnCode';
export { PersonSheet, type PersonCard } from './PersonSheet';
export { ActionConfirmSheet, ActionRows } from './SheetActions';
