import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useKeepScreenAwake } from '../../hooks/useKeepScreenAwake';
import { usePermissionRecovery } from '../../hooks/usePermissionRecovery';
import type { MediaPicker } from '../../hooks/useMediaPicker';
import type { MediaAsset, MediaAssetKind } from '../../services/media/types';
import { InlineError, Button, Row, Spinner, Text } from '../base';
import { ProgressBar } from './ProgressBar';

/** The library and the camera take the whole screen, so the sheet leaves for them. */
export const isInSheet = ({ step, isFocused }: MediaPicker): boolean =>
  isFocused && (step.name === 'menu' || step.name === 'converting');

/** A sheet's content while a photo or video is chosen. `children` are further rows of the menu. */
export function MediaPickerSteps({
  picker,
  children,
}: {
  picker: MediaPicker;
  children?: ReactNode;
}) {
  const { kinds, step, openSource, close } = picker;
  if (step.name === 'converting') return <ConversionProgress {...step} onCancel={close} />;
  if (step.name !== 'menu') return null;

  const failureMessage = step.failure && (
    <InlineError {...step.failure} className="mx-4 mb-2 rounded-lg bg-surfaceCard p-3" />
  );
  // A capture has no other copy, and each row of the menu would abandon it without a confirmation.
  if (picker.pendingAsset?.source === 'camera') {
    return (
      <>
        {failureMessage}
        <Button label="Cancel" kind="second" onPress={close} className="mx-4 mt-1" />
      </>
    );
  }
  return (
    <>
      {failureMessage}
      {!step.denied.library && (
        <Row
          icon="photo-library"
          title={`Choose a ${kinds.join(' or ')}`}
          onPress={() => openSource('library')}
        />
      )}
      {!step.denied.camera && (
        <Row icon="photo-camera" title="Use the camera" onPress={() => openSource('camera')} />
      )}
      {children}
      <DeniedPermissions {...step.denied} onLeave={close} onRecovered={picker.open} />
    </>
  );
}

function DeniedPermissions({
  library,
  camera,
  onLeave,
  onRecovered,
}: Record<MediaAsset['source'], boolean> & {
  onLeave: () => void;
  onRecovered: () => Promise<void>;
}) {
  const { media } = useServices();
  const recoverPermission = usePermissionRecovery(async () => {
    const permission = await media[camera ? 'camera' : 'library'].requestAccess();
    if (permission === 'denied') onLeave();
    else await onRecovered();
    return permission;
  });
  if (!library && !camera) return null;
  const blocked = [library && 'your photos', camera && 'the camera'].filter(Boolean).join(' or ');

  return (
    <View className="mx-4 mt-2 flex-row items-center gap-3 border-t border-divider pt-3">
      <Text variant="second" tone="foregroundMuted" className="flex-1">
        Farhail isn’t allowed to use {blocked}.
      </Text>
      <Button label="Open settings" kind="second" size="row" onPress={recoverPermission} />
    </View>
  );
}

function ConversionProgress({
  kind,
  fraction,
  onCancel,
}: {
  kind: MediaAssetKind;
  fraction: number;
  onCancel: () => void;
}) {
  useKeepScreenAwake(true);
  const label = `Preparing the ${kind}`;
  return (
    <View className="gap-3 px-6">
      <View className="items-center gap-3 py-8">
        {kind === 'video' ? <ProgressBar label={label} fraction={fraction} /> : <Spinner />}
        <Text tone="foregroundMuted">{label}…</Text>
      </View>
      <Button label="Cancel" kind="second" onPress={onCancel} />
    </View>
  );
}
