import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttachmentDraft, type AttachmentDraftControls } from '../../hooks/useAttachmentDraft';
import { getAnimationWarning } from '../../utils/attachments';
import { InlineError, IconButton, Button, Row, Sheet, Spinner, Text } from '../base';
import {
  CameraLayer,
  DiscardCaptureSheet,
  isInSheet,
  MediaPickerSteps,
  VideoLength,
} from '../media';
import { LocationConfirmation } from './LocationConfirmation';

export function AttachButton({ conversationId }: { conversationId: string }) {
  const draftControls = useAttachmentDraft(conversationId);
  const { picker, draft, hasUnsentMedia, close, discardConfirmation } = draftControls;
  const [isConfirmingLocation, setConfirmingLocation] = useState(false);
  const menuTitle = isConfirmingLocation ? 'Send your location?' : 'Attach';
  // The confirmation is a page of the menu, and closes with it.
  if (isConfirmingLocation && picker.step.name !== 'menu') setConfirmingLocation(false);

  return (
    <>
      {/* A picked video may first have to come from the cloud. */}
      {picker.step.name === 'library' ? (
        <View className="size-11 justify-center">
          <Spinner tone="foregroundPrimary" label="Opening your photos" />
        </View>
      ) : (
        <IconButton
          icon="add-circle-outline"
          label="Attach"
          tone="foregroundPrimary"
          onPress={picker.open}
        />
      )}
      <Sheet
        open={(!!draft || isInSheet(picker)) && !discardConfirmation.kind}
        ignoresOutsideTap={hasUnsentMedia}
        onClose={close}
        title={draft ? `Send this ${draft.attachment.kind}?` : menuTitle}
      >
        {draft && <AttachmentPreview {...draftControls} {...draft} />}
        {isConfirmingLocation && (
          <LocationConfirmation conversationId={conversationId} onClose={picker.closeMenu} />
        )}
        {!draft && !isConfirmingLocation && (
          <MediaPickerSteps picker={{ ...picker, close }}>
            <Row
              icon="place"
              title="Send my location"
              detail="Where you are now, once"
              onPress={() => setConfirmingLocation(true)}
            />
          </MediaPickerSteps>
        )}
      </Sheet>
      <DiscardCaptureSheet {...discardConfirmation} />
      <CameraLayer picker={picker} startsFacing="back" />
    </>
  );
}

function AttachmentPreview({
  attachment,
  original,
  failure,
  send,
  close,
}: AttachmentDraftControls & NonNullable<AttachmentDraftControls['draft']>) {
  const isVideo = attachment.kind === 'video';
  const animationWarning = getAnimationWarning(original);
  return (
    <View className="gap-3 px-6">
      <View className="mb-1 h-60 overflow-hidden rounded-[18px] bg-surfaceMuted">
        <Image
          accessibilityLabel=""
          source={isVideo ? attachment.posterUri : attachment.uri}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {isVideo && <VideoLength durationMs={attachment.durationMs} />}
      </View>
      {animationWarning && (
        <Text variant="second" tone="foregroundMuted" className="text-center">
          {animationWarning}
        </Text>
      )}
      <InlineError message={failure} />
      <Button label={`Send ${attachment.kind}`} onPress={send} />
      <Button label="Cancel" kind="second" onPress={close} />
    </View>
  );
}
