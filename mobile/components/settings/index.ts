export { DeleteAccountSheet, SignOutSheet } from './AccountSheets';
export { DeleteSavedVoiceSheet } from './DeleteSavedVoiceSheet';
export { GroupMuteRow } from './GroupMuteRow';
export { MuteSection } from './MuteSection';
export { SavedVoiceRow } from './SavedVoiceRow';
