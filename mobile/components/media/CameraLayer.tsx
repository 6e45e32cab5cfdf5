import { SECOND, VIDEO } from '@farhail/protocol';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/services';
import { useCapture } from '../../hooks/useCapture';
import type { MediaPicker } from '../../hooks/useMediaPicker';
import type { CameraPreviewProps } from '../../services/media/types';
import { formatMinutesSeconds } from '../../utils/time';
import { InlineError, IconButton, Overlay, SegmentedControl, Text, BasePressable } from '../base';
import { MicrophoneDenied } from '../hold';
import { DiscardCaptureSheet } from './DiscardCaptureSheet';

const KINDS = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
] as const;

const SHUTTERS = {
  photo: { label: 'Take photo', shape: 'size-14 rounded-full bg-fillPrimary' },
  video: { label: 'Start filming', shape: 'size-14 rounded-full bg-fillError' },
  filming: { label: 'Stop filming', shape: 'size-7 rounded-md bg-fillError' },
};

interface Props {
  picker: MediaPicker;
  startsFacing: CameraPreviewProps['facing'];
}

export function CameraLayer(props: Props) {
  return props.picker.step.name === 'camera' ? <OpenCamera {...props} /> : null;
}

function OpenCamera(props: Props) {
  const { picker } = props;
  const capture = useCapture(picker);
  const [isDiscardRequested, setDiscardRequested] = useState(false);
  const isRecording = capture.phase === 'capturing' && capture.kind === 'video';
  const close = isRecording ? () => setDiscardRequested(true) : picker.close;
  return (
    <>
      <Overlay label="Camera" onClose={close}>
        <CameraControls {...props} capture={capture} isRecording={isRecording} onClose={close} />
      </Overlay>
      <DiscardCaptureSheet
        kind={isDiscardRequested ? 'video' : null}
        onClose={() => setDiscardRequested(false)}
        onConfirm={picker.close}
      />
    </>
  );
}

interface CameraControlsProps extends Props {
  capture: ReturnType<typeof useCapture>;
  isRecording: boolean;
  onClose: () => void;
}

function CameraControls({
  picker,
  startsFacing,
  capture,
  isRecording,
  onClose,
}: CameraControlsProps) {
  const { CameraPreview } = useServices().media;
  const { top, bottom } = useSafeAreaInsets();
  const [facing, setFacing] = useState(startsFacing);
  const { cameraRef, phase, failure, setKind, pressShutter, ...view } = capture;
  const isUsable = phase === 'ready' || isRecording;
  const shutter = SHUTTERS[isRecording ? 'filming' : view.kind];

  return (
    <View className="flex-1 bg-surfaceBase" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <IconButton icon="close" label="Close the camera" onPress={onClose} />
        <Text role="heading" variant="header" tight className="flex-1">
          Camera
        </Text>
        <IconButton
          icon="cameraswitch"
          label={`Switch to the ${facing === 'back' ? 'front' : 'back'} camera`}
          disabled={phase === 'capturing'}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
      <View className="flex-1 overflow-hidden bg-surfaceMuted">
        <CameraPreview ref={cameraRef} facing={facing} {...view} />
      </View>
      <View className="items-center gap-3 p-4">
        <InlineError message={failure} className="self-stretch" />
        {view.kind === 'video' && !view.hasSound && <MicrophoneDenied />}
        {picker.kinds.includes('video') && (
          <View className="min-h-11 w-52 justify-center">
            {isRecording ? (
              <RecordingTimer />
            ) : (
              <SegmentedControl
                label="What to capture"
                options={KINDS}
                value={view.kind}
                onChange={(kind) => void setKind(kind)}
              />
            )}
          </View>
        )}
        <BasePressable
          aria-label={shutter.label}
          disabled={!isUsable}
          onPress={pressShutter}
          className={`size-[72px] items-center justify-center rounded-full border-[3px] border-foregroundMuted ${isUsable ? '' : 'opacity-40'}`}
        >
          <View className={shutter.shape} />
        </BasePressable>
      </View>
    </View>
  );
}

function RecordingTimer() {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAt), SECOND);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      role="timer"
      variant="rowTitle"
      tone="foregroundError"
      tight
      className="text-center"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatMinutesSeconds(Math.min(elapsedMs, VIDEO.maxMs))} / {formatMinutesSeconds(VIDEO.maxMs)}
    </Text>
  );
}
