import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePushToTalkState } from '../../hooks/usePushToTalk';

interface Props {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Hides `children` during a recording, without changing the layout. */
export function HiddenWhileRecording({ isEnabled = true, children }: Props) {
  const isRecording = usePushToTalkState().phase === 'recording';
  return (
    <View className={isEnabled && isRecording ? 'pointer-events-none opacity-0' : 'opacity-100'}>
      {children}
    </View>
  );
}
