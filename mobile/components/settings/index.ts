export { DeleteAccountSheet, SignOutSheet } from './AccountSheets';
export { GroupMuteRow } from './GroupMuteRow';
export { MuteSection } from './MuteSection';
export { SavedVoiceRow } from './SavedVoiceRow';
