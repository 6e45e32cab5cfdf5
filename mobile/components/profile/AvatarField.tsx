import type { Attachment } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { getAnimationWarning } from '../../utils/attachments';
import { showToast } from '../../utils/toasts';
import { Icon, Row, Sheet, Spinner, BasePressable } from '../base';
import { CameraLayer, isInSheet, MediaPickerSteps } from '../media';

interface Props {
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange: (photo: Attachment | null) => void;
  /** The avatar as it now looks. */
  children: ReactNode;
}

export function AvatarField({ hasPhoto, onChange, children }: Props) {
  const picker = useMediaPicker(['photo'], (photo, original) => {
    onChange(photo);
    const animationWarning = getAnimationWarning(original);
    if (animationWarning) showToast(animationWarning);
  });

  function remove() {
    picker.close();
    onChange(null);
  }

  return (
    <>
      <BasePressable
        aria-label={`${hasPhoto ? 'Change' : 'Add'} profile photo`}
        onPress={() => void picker.open()}
        className="rounded-full"
      >
        {children}
        <View className="absolute -bottom-0.5 -right-0.5 size-9 items-center justify-center rounded-full border-[3px] border-surfaceBase bg-surfaceMuted">
          {picker.step.name === 'library' ? <Spinner /> : <Icon name="photo-camera" size={18} />}
        </View>
      </BasePressable>
      <Sheet open={isInSheet(picker)} onClose={picker.close} title="Profile photo">
        <MediaPickerSteps picker={picker}>
          {hasPhoto && <Row danger icon="delete-outline" title="Remove photo" onPress={remove} />}
        </MediaPickerSteps>
      </Sheet>
      <CameraLayer picker={picker} startsFacing="front" />
    </>
  );
}
