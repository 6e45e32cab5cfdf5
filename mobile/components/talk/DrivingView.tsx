import type { Conversation } from '@farhail/protocol';
import { ScrollView, View } from 'react-native';
import { DrivingButton } from '../hold';
import { Banner } from '../listening';
import { Alerts } from './Alerts';
import { HiddenWhileRecording } from './HiddenWhileRecording';

/** Talk in driving mode: the banner and alerts in the upper half, the button in the lower. */
export function DrivingView({ conversation }: { conversation: Conversation }) {
  return (
    <>
      <View className="h-1/2">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="pt-3">
          <HiddenWhileRecording>
            <Banner activeId={conversation.id} />
            <Alerts />
          </HiddenWhileRecording>
        </ScrollView>
      </View>
      <View className="h-1/2 px-2 pb-2">
        <DrivingButton conversation={conversation} />
      </View>
    </>
  );
}
