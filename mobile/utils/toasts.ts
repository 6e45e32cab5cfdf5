import { toast } from '@backpackapp-io/react-native-toast';
import { getUserErrorMessage } from '@farhail/core';
import { announce } from './announce';

const MIN_DURATION_MS = 2000;
const MS_PER_CHARACTER = 70;

export function showToast(text: string) {
  toast(text, { duration: Math.max(MIN_DURATION_MS, text.length * MS_PER_CHARACTER) });
  announce(text);
}

export const showFailure = (error: unknown) => showToast(getUserErrorMessage(error));
