export * from './accounts';
export * from './calls';
export * from './contacts';
export * from './conversations';
export * from './leftovers';
export * from './media';
export * from './messages';
export * from './shares';
