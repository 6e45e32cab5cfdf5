import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAttaching, type Attaching } from '../../hooks/useAttaching';
import { useSendLocation } from '../../hooks/useSendLocation';
import { ErrorLine, IconButton, Pill, Row, Sheet, Spinner } from '../base';
import { CameraLayer, isInSheet, ShotSteps, VideoLength } from '../media';

export function AttachButton({ conversationId }: { conversationId: string }) {
  const attaching = useAttaching(conversationId);
  const { choice, ready, close } = attaching;
  const sendLocation = useSendLocation(conversationId);
  return (
    <>
      {/* A picked video may first have to come from the cloud. */}
      {choice.step.name === 'library' ? (
        <View className="size-11 justify-center">
          <Spinner tone="inkBlue" label="Opening your photos" />
        </View>
      ) : (
        <IconButton icon="add-circle-outline" label="Attach" tone="inkBlue" onPress={choice.open} />
      )}
      <Sheet
        open={!!ready || isInSheet(choice)}
        onClose={close}
        title={ready ? `Send this ${ready.attachment.kind}?` : 'Attach'}
      >
        {ready ? (
          <LastLook {...attaching} {...ready} />
        ) : (
          <ShotSteps choice={choice}>
            <Row
              icon="place"
              title="Send my location"
              detail="Where you are now, once"
              onPress={() => sendLocation().finally(choice.closeMenu)}
            />
          </ShotSteps>
        )}
      </Sheet>
      <CameraLayer choice={choice} startsFacing="back" />
    </>
  );
}

function LastLook({
  attachment,
  failure,
  send,
  close,
}: Attaching & NonNullable<Attaching['ready']>) {
  const isVideo = attachment.kind === 'video';
  return (
    <View className="gap-3 px-6">
      <View className="mb-1 h-60 overflow-hidden rounded-[18px] bg-quiet">
        <Image
          accessibilityLabel=""
          source={isVideo ? attachment.posterUri : attachment.uri}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {isVideo && <VideoLength durationMs={attachment.durationMs} />}
      </View>
      <ErrorLine message={failure} />
      <Pill label={`Send ${attachment.kind}`} onPress={send} />
      <Pill label="Cancel" kind="second" onPress={close} />
    </View>
  );
}
