import { isRoughFix, computeDistanceMetres, type Pin } from '@farhail/core';
import type { Position } from '@farhail/protocol';
import { memo } from 'react';
import { formatDistance, formatRoughPosition, formatPinAge } from '../../utils/mapLabels';
import { formatCount, joinWithSeparator } from '../../utils/textFormat';
import { Avatar, Row, Sheet } from '../base';

interface Props {
  pins: Pin[];
  ownFix: Position | null;
  onClose: () => void;
}

/** Lists `pins`, each with its age and distance. */
export function PinSheet({ pins, ownFix, onClose }: Props) {
  return (
    <Sheet
      open={pins.length > 0}
      onClose={onClose}
      title={`${formatCount(pins.length, 'person', 'people')} here`}
      untitled={pins.length === 1}
    >
      {pins.map((pin) => (
        <PinRow
          key={pin.userId}
          name={pin.displayName}
          url={pin.avatarUrl}
          detail={joinWithSeparator(
            ownFix && `${formatDistance(computeDistanceMetres(ownFix, pin))} away`,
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
