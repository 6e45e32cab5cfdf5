import {
  computeClusters,
  isInView,
  fitBounds,
  ZOOM,
  type Cluster,
  type OwnFix,
  type Pin,
  type Size,
} from '@farhail/core';
import { Suspense, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useServices } from '../../context/services';
import { useMapCamera } from '../../hooks/useMapTalk/useMapCamera';
import type { SentPlace } from '../../navigation/routes';
import { MARKER_BOX, type Marker } from './canvas';
import { MapControls, ScaleBar } from './MapControls';
import { OwnLocationMarker, MemberMarker, LocationMarker } from './Markers';
import { PinSheet } from './PinSheet';
import { PlainMap } from './PlainMap';

const CLUSTER_RADIUS = 60;

interface Props {
  size: Size;
  pins: Pin[];
  own: OwnFix | null;
  place?: SentPlace;
}

export function PeopleMap({ size, pins, own, place }: Props) {
  const { StreetMap } = useServices();
  const { locationTracker } = useClientSession();
  const isDenied = useStore(locationTracker.state, ({ permission }) => permission === 'denied');
  const [hasStreets, setHasStreets] = useState(false);
  const [openIds, setOpenIds] = useState<string[]>([]);
  const opened = pins.filter(({ userId }) => openIds.includes(userId));
  if (openIds.length && !opened.length) setOpenIds([]);

  const everyone = useMemo(() => [...pins, own, place].filter((one) => !!one), [pins, own, place]);
  const { targetCamera, view, room, onMove, animateCamera, fitEveryone, syncCamera } = useMapCamera(
    size,
    everyone,
    place,
  );
  const zoom = Math.floor(view.zoom);

  const people = useMemo(() => {
    function open({ members, splitsAt }: Cluster<Pin>) {
      if (splitsAt === null) return setOpenIds(members.map(({ userId }) => userId));
      const closer = fitBounds(members, room, ZOOM.max);
      animateCamera({ ...closer, zoom: Math.max(closer.zoom, splitsAt) });
    }
    return computeClusters(pins, zoom, CLUSTER_RADIUS).map((cluster) => ({
      ...cluster,
      id: cluster.members[0].userId,
      content: <MemberMarker pins={cluster.members} onPress={() => open(cluster)} />,
    }));
  }, [pins, zoom, room, animateCamera]);

  // Past the edges too, so that a marker is there before it slides in.
  const reach = {
    width: size.width + 2 * MARKER_BOX.width,
    height: size.height + 2 * MARKER_BOX.width,
  };
  const markers: Marker[] = [
    ...(own ? [{ ...own, id: 'own', content: <OwnLocationMarker fix={own} /> }] : []),
    ...people.filter((marker) => isInView(marker, view, reach)),
    ...(place ? [{ ...place, id: 'place', content: <LocationMarker {...place} /> }] : []),
  ];

  return (
    <>
      {StreetMap && (
        <Suspense>
          <StreetMap
            targetCamera={targetCamera}
            markers={hasStreets ? markers : []}
            onMove={onMove}
            onReady={() => {
              setHasStreets(true);
              syncCamera();
            }}
          />
        </Suspense>
      )}
      {!hasStreets && (
        <PlainMap targetCamera={targetCamera} markers={markers} onMove={onMove} size={size} />
      )}
      {!hasStreets && everyone.length > 0 && <ScaleBar view={view} />}
      <MapControls
        view={view}
        onGlide={animateCamera}
        onFit={everyone.length ? fitEveryone : undefined}
        onLocate={
          isDenied
            ? undefined
            : async () => animateCamera(fitBounds([own ?? (await locationTracker.locate())], room))
        }
      />
      <PinSheet pins={opened} own={own} onClose={() => setOpenIds([])} />
    </>
  );
}
