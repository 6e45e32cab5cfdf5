import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useKeepScreenAwake } from '../../hooks/useKeepScreenAwake';
import { usePermissionRecovery } from '../../hooks/usePermissionRecovery';
import type { ShotChoice } from '../../hooks/useShotChoice';
import type { Shot, ShotKind } from '../../services/media/types';
import { ErrorLine, Pill, Row, Spinner, Text } from '../base';
import { ProgressBar } from './ProgressBar';

/** The library and the camera take the whole screen, so the sheet leaves for them. */
export const isInSheet = ({ step }: ShotChoice): boolean =>
  step.name === 'menu' || step.name === 'developing';

/** A sheet's content while a photo or video is chosen. `children` are further rows of the menu. */
export function ShotSteps({ choice, children }: { choice: ShotChoice; children?: ReactNode }) {
  const { kinds, step, openSource, close } = choice;
  if (step.name === 'developing') return <Developing {...step} onCancel={close} />;
  if (step.name !== 'menu') return null;
  return (
    <>
      {step.failure && <ErrorLine {...step.failure} className="mx-4 mb-2 rounded-lg bg-tile p-3" />}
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
      <Denials {...step.denied} onLeave={close} onRecovered={choice.open} />
    </>
  );
}

function Denials({
  library,
  camera,
  onLeave,
  onRecovered,
}: Record<Shot['source'], boolean> & { onLeave: () => void; onRecovered: () => Promise<void> }) {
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
    <View className="mx-4 mt-2 flex-row items-center gap-3 border-t border-line pt-3">
      <Text variant="second" tone="inkSoft" className="flex-1">
        Farhail isn’t allowed to use {blocked}.
      </Text>
      <Pill label="Open settings" kind="second" size="row" onPress={recoverPermission} />
    </View>
  );
}

function Developing({
  kind,
  fraction,
  onCancel,
}: {
  kind: ShotKind;
  fraction: number;
  onCancel: () => void;
}) {
  useKeepScreenAwake(true);
  const label = `Preparing the ${kind}`;
  return (
    <View className="gap-3 px-6">
      <View className="items-center gap-3 py-8">
        {kind === 'video' ? <ProgressBar label={label} fraction={fraction} /> : <Spinner />}
        <Text tone="inkSoft">{label}…</Text>
      </View>
      <Pill label="Cancel" kind="second" onPress={onCancel} />
    </View>
  );
}
