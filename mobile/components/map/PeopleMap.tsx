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
import type { SentLocation } from '../../navigation/routes';
import { MARKER_BOX, type Marker } from './canvas';
import { MapControls, ScaleBar } from './MapControls';
import { OwnLocationMarker, MemberMarker, LocationMarker } from './Markers';
import { PinSheet } from './PinSheet';
import { PlainMap } from './PlainMap';

const CLUSTER_RADIUS = 60;

interface Props {
  size: Size;
  pins: Pin[];
  ownFix: OwnFix | null;
  sentLocation?: SentLocation;
}

export function PeopleMap({ size, pins, ownFix, sentLocation }: Props) {
  const { StreetMap } = useServices();
  const { locationTracker } = useClientSession();
  const isDenied = useStore(locationTracker.state, ({ permission }) => permission === 'denied');
  const [hasStreets, setHasStreets] = useState(false);
  const [openIds, setOpenIds] = useState<string[]>([]);
  const selectedPins = pins.filter(({ userId }) => openIds.includes(userId));
  if (openIds.length && !selectedPins.length) setOpenIds([]);

  const positions = useMemo(
    () => [...pins, ownFix, sentLocation].filter((position) => !!position),
    [pins, ownFix, sentLocation],
  );
  const { targetCamera, view, paddedSize, onMove, animateCamera, fitAllPositions, syncCamera } =
    useMapCamera(size, positions, sentLocation);
  const zoom = Math.floor(view.zoom);

  const memberMarkers = useMemo(() => {
    function openCluster({ members, expansionZoom }: Cluster<Pin>) {
      if (expansionZoom === null) return setOpenIds(members.map(({ userId }) => userId));
      const clusterCamera = fitBounds(members, paddedSize, ZOOM.max);
      animateCamera({ ...clusterCamera, zoom: Math.max(clusterCamera.zoom, expansionZoom) });
    }
    return computeClusters(pins, zoom, CLUSTER_RADIUS).map((cluster) => ({
      ...cluster,
      id: cluster.members[0].userId,
      content: <MemberMarker pins={cluster.members} onPress={() => openCluster(cluster)} />,
    }));
  }, [pins, zoom, paddedSize, animateCamera]);

  // Past the edges too, so that a marker is there before it slides in.
  const overscanSize = {
    width: size.width + 2 * MARKER_BOX.width,
    height: size.height + 2 * MARKER_BOX.width,
  };
  const markers: Marker[] = [
    ...(ownFix ? [{ ...ownFix, id: 'own', content: <OwnLocationMarker fix={ownFix} /> }] : []),
    ...memberMarkers.filter((marker) => isInView(marker, view, overscanSize)),
    ...(sentLocation
      ? [{ ...sentLocation, id: 'place', content: <LocationMarker {...sentLocation} /> }]
      : []),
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
      {!hasStreets && positions.length > 0 && <ScaleBar view={view} />}
      <MapControls
        view={view}
        onAnimateCamera={animateCamera}
        onFit={positions.length ? fitAllPositions : undefined}
        onLocate={
          isDenied
            ? undefined
            : async () =>
                animateCamera(fitBounds([ownFix ?? (await locationTracker.locate())], paddedSize))
        }
      />
      <PinSheet pins={selectedPins} ownFix={ownFix} onClose={() => setOpenIds([])} />
    </>
  );
}
