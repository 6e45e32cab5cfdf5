import { isRoughFix, type OwnFix, type Pin } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { usePressWithoutDrag } from '../../hooks/useMapTalk/usePressWithoutDrag';
import { shortName } from '../../utils/conversationWords';
import { distance, formatRoughPosition, pinAge, shortSpan } from '../../utils/mapWords';
import { monogramOf } from '../../utils/monogram';
import { counted, spoken } from '../../utils/words';
import { Avatar, Icon, PulseRings, Text, BasePressable } from '../base';
import { MARKER_BOX } from './canvas';

const BOX = { width: MARKER_BOX.width, height: MARKER_BOX.height };

const formatAccuracy = (fix: Pin | OwnFix) =>
  isRoughFix(fix) ? `±${distance(fix.accuracyM)}` : undefined;

const formatPinDetail = (pin: Pin) =>
  pin.isStale ? `${shortSpan(pin.ageMs)} ago` : formatAccuracy(pin);

function Mark({ name, detail, children }: { name?: string; detail?: string; children: ReactNode }) {
  return (
    <View pointerEvents="box-none" className="items-center" style={BOX}>
      {children}
      {!!name && (
        <View aria-hidden className="pointer-events-none items-center rounded-lg bg-page px-1.5">
          <Text variant="tag" tight numberOfLines={1} className="max-w-[72px]">
            {shortName(name)}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="inkSoft" tight>
              {detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function Disc({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View className={`size-11 items-center justify-center rounded-full border-2 ${className}`}>
      {children}
    </View>
  );
}

function Face({ pins }: { pins: [Pin, ...Pin[]] }) {
  const [{ displayName, avatarUrl }] = pins;
  const isRough = pins.every(isRoughFix);
  const isStale = pins.every((pin) => pin.isStale);
  if (pins.length === 1 && !isStale) {
    return (
      <Disc className={`bg-page ${isRough ? 'border-dashed border-inkSoft' : 'border-page'}`}>
        <Avatar name={displayName} url={avatarUrl} size={isRough ? 32 : 40} />
      </Disc>
    );
  }
  return (
    <Disc className={isStale ? 'border-inkSoft bg-quiet' : 'border-inkBlue bg-mine'}>
      <Text variant="label" tone={isStale ? 'inkSoft' : 'inkBlue'} allowFontScaling={false}>
        {pins.length > 1 ? pins.length : monogramOf(displayName)}
      </Text>
    </Disc>
  );
}

/** One person, or the count of several. It is grey once stale, and pulses while one of them talks. */
export function PeopleMark({ pins, onPress }: { pins: [Pin, ...Pin[]]; onPress: () => void }) {
  const [first] = pins;
  const only = pins.length === 1 ? first : undefined;
  const isTalking = useStore(useClientSession().speakers, (speakers) =>
    pins.some(({ userId }) => speakers[first.conversationId]?.includes(userId)),
  );
  const press = usePressWithoutDrag(onPress);
  const name = only?.displayName;
  return (
    <Mark name={name} detail={only && formatPinDetail(only)}>
      <BasePressable
        aria-label={spoken(
          name ?? counted(pins.length, 'person', 'people'),
          only?.isStale && `last seen ${pinAge(only)}`,
          only && isRoughFix(only) && formatRoughPosition(only),
          isTalking && 'talking',
        )}
        {...press}
        className="rounded-full"
      >
        {isTalking && <PulseRings colour="inkGreen" reach={1.7} />}
        <Face pins={pins} />
      </BasePressable>
    </Mark>
  );
}

export function OwnDot({ fix }: { fix: OwnFix }) {
  const isRough = isRoughFix(fix);
  return (
    <Mark name={isRough ? 'You' : undefined} detail={formatAccuracy(fix)}>
      <View
        accessible
        role="img"
        aria-label={spoken('You are here', isRough && formatRoughPosition(fix))}
        className="size-11 items-center justify-center"
      >
        <View className="absolute inset-0 rounded-full bg-fillBlue opacity-20" />
        <View className="size-5 rounded-full border-[3px] border-white bg-fillBlue" />
      </View>
    </Mark>
  );
}

/** The position in a location message. */
export function PlaceMark({ senderName, when }: { senderName: string; when: string }) {
  return (
    <Mark name={senderName} detail={when}>
      <View accessible role="img" aria-label={spoken(`Location from ${senderName}`, when)}>
        <Disc className="border-page bg-fillGreen">
          <Icon name="place" tone="white" />
        </Disc>
      </View>
    </Mark>
  );
}
