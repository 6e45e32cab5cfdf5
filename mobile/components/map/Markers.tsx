import { isRoughFix, type OwnFix, type Pin } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { usePressWithoutDrag } from '../../hooks/useMapTalk/usePressWithoutDrag';
import { getShortName } from '../../utils/conversationLabels';
import {
  formatDistance,
  formatRoughPosition,
  formatPinAge,
  formatShortDuration,
} from '../../utils/mapLabels';
import { getMonogram } from '../../utils/monogram';
import { formatCount, joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, Icon, PulseRings, Text, BasePressable } from '../base';
import { MARKER_BOX } from './canvas';

const MARKER_SIZE = { width: MARKER_BOX.width, height: MARKER_BOX.height };

const formatAccuracy = (fix: Pin | OwnFix) =>
  isRoughFix(fix) ? `±${formatDistance(fix.accuracyM)}` : undefined;

const formatPinDetail = (pin: Pin) =>
  pin.isStale ? `${formatShortDuration(pin.ageMs)} ago` : formatAccuracy(pin);

function LabeledMarker({
  name,
  detail,
  children,
}: {
  name?: string;
  detail?: string;
  children: ReactNode;
}) {
  return (
    <View pointerEvents="box-none" className="items-center" style={MARKER_SIZE}>
      {children}
      {!!name && (
        <View
          aria-hidden
          className="pointer-events-none items-center rounded-lg bg-surfaceBase px-1.5"
        >
          <Text variant="tag" tight numberOfLines={1} className="max-w-[72px]">
            {getShortName(name)}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="foregroundMuted" tight>
              {detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function MarkerCircle({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View className={`size-11 items-center justify-center rounded-full border-2 ${className}`}>
      {children}
    </View>
  );
}

function MarkerAvatar({ pins }: { pins: [Pin, ...Pin[]] }) {
  const [{ displayName, avatarUrl }] = pins;
  const isRough = pins.every(isRoughFix);
  const isStale = pins.every((pin) => pin.isStale);
  if (pins.length === 1 && !isStale) {
    return (
      <MarkerCircle
        className={`bg-surfaceBase ${isRough ? 'border-dashed border-foregroundMuted' : 'border-surfaceBase'}`}
      >
        <Avatar name={displayName} url={avatarUrl} size={isRough ? 32 : 40} />
      </MarkerCircle>
    );
  }
  return (
    <MarkerCircle
      className={
        isStale
          ? 'border-foregroundMuted bg-surfaceMuted'
          : 'border-foregroundPrimary bg-primaryContainer'
      }
    >
      <Text
        variant="label"
        tone={isStale ? 'foregroundMuted' : 'foregroundPrimary'}
        allowFontScaling={false}
      >
        {pins.length > 1 ? pins.length : getMonogram(displayName)}
      </Text>
    </MarkerCircle>
  );
}

/** Shows one member, or the count of `pins`. Grey when stale, and animated while one of them talks. */
export function MemberMarker({ pins, onPress }: { pins: [Pin, ...Pin[]]; onPress: () => void }) {
  const [firstPin] = pins;
  const singlePin = pins.length === 1 ? firstPin : undefined;
  const isTalking = useStore(useClientSession().speakers, (speakers) =>
    pins.some(({ userId }) => speakers[firstPin.conversationId]?.includes(userId)),
  );
  const pressHandlers = usePressWithoutDrag(onPress);
  const name = singlePin?.displayName;
  return (
    <LabeledMarker name={name} detail={singlePin && formatPinDetail(singlePin)}>
      <BasePressable
        aria-label={joinAccessibilityLabel(
          name ?? formatCount(pins.length, 'person', 'people'),
          singlePin?.isStale && `last seen ${formatPinAge(singlePin)}`,
          singlePin && isRoughFix(singlePin) && formatRoughPosition(singlePin),
          isTalking && 'talking',
        )}
        {...pressHandlers}
        className="rounded-full"
      >
        {isTalking && <PulseRings color="foregroundSuccess" reach={1.7} />}
        <MarkerAvatar pins={pins} />
      </BasePressable>
    </LabeledMarker>
  );
}

export function OwnLocationMarker({ fix }: { fix: OwnFix }) {
  const isRough = isRoughFix(fix);
  return (
    <LabeledMarker name={isRough ? 'You' : undefined} detail={formatAccuracy(fix)}>
      <View
        accessible
        role="img"
        aria-label={joinAccessibilityLabel('You are here', isRough && formatRoughPosition(fix))}
        className="size-11 items-center justify-center"
      >
        <View className="absolute inset-0 rounded-full bg-fillPrimary opacity-20" />
        <View className="size-5 rounded-full border-[3px] border-white bg-fillPrimary" />
      </View>
    </LabeledMarker>
  );
}

/** The position in a location message. */
export function LocationMarker({ senderName, when }: { senderName: string; when: string }) {
  return (
    <LabeledMarker name={senderName} detail={when}>
      <View
        accessible
        role="img"
        aria-label={joinAccessibilityLabel(`Location from ${senderName}`, when)}
      >
        <MarkerCircle className="border-surfaceBase bg-fillSuccess">
          <Icon name="place" tone="white" />
        </MarkerCircle>
      </View>
    </LabeledMarker>
  );
}
