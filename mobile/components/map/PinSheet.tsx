import { isRoughFix, metresBetween, type Pin } from '@farhail/core';
import type { Position } from '@farhail/protocol';
import { memo } from 'react';
import { formatDistance, formatRoughPosition, formatPinAge } from '../../utils/mapLabels';
import { counted, dotted } from '../../utils/words';
import { Avatar, Row, Sheet } from '../base';

interface Props {
  pins: Pin[];
  own: Position | null;
  onClose: () => void;
}

/** Who is at a spot, how lately, and how far away. */
export function PinSheet({ pins, own, onClose }: Props) {
  return (
    <Sheet
      open={pins.length > 0}
      onClose={onClose}
      title={`${counted(pins.length, 'person', 'people')} here`}
      untitled={pins.length === 1}
    >
      {pins.map((pin) => (
        <PinRow
          key={pin.userId}
          name={pin.displayName}
          url={pin.avatarUrl}
          detail={dotted(
            own && `${formatDistance(metresBetween(own, pin))} away`,
            `Seen ${formatPinAge(pin)}`,
            isRoughFix(pin) && formatRoughPosition(pin),
          )}
        />
      ))}
    </Sheet>
  );
}

const PinRow = memo(function PinRow(props: { name: string; url: string | null; detail: string }) {
  const { name, url, detail } = props;
  return (
    <Row title={name} detail={detail} detailLines={0} leading={<Avatar name={name} url={url} />} />
  );
});
