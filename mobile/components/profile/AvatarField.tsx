import type { Attachment } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShotChoice } from '../../hooks/useShotChoice';
import { getAnimationWarning } from '../../utils/attachments';
import { showToast } from '../../utils/toasts';
import { Icon, Row, Sheet, Spinner, BasePressable } from '../base';
import { CameraLayer, isInSheet, ShotSteps } from '../media';

interface Props {
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange: (photo: Attachment | null) => void;
  /** The avatar as it now looks. */
  children: ReactNode;
}

export function AvatarField({ hasPhoto, onChange, children }: Props) {
  const choice = useShotChoice(['photo'], (photo, original) => {
    onChange(photo);
    const animationWarning = getAnimationWarning(original);
    if (animationWarning) showToast(animationWarning);
  });

  function remove() {
    choice.close();
    onChange(null);
  }

  return (
    <>
      <BasePressable
        aria-label={`${hasPhoto ? 'Change' : 'Add'} profile photo`}
        onPress={() => void choice.open()}
        className="rounded-full"
      >
        {children}
        <View className="absolute -bottom-0.5 -right-0.5 size-9 items-center justify-center rounded-full border-[3px] border-page bg-quiet">
          {choice.step.name === 'library' ? <Spinner /> : <Icon name="photo-camera" size={18} />}
        </View>
      </BasePressable>
      <Sheet open={isInSheet(choice)} onClose={choice.close} title="Profile photo">
        <ShotSteps choice={choice}>
          {hasPhoto && <Row danger icon="delete-outline" title="Remove photo" onPress={remove} />}
        </ShotSteps>
      </Sheet>
      <CameraLayer choice={choice} startsFacing="front" />
    </>
  );
}
