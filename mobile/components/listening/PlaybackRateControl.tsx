import { PLAYBACK_RATES } from '@farhail/core';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { SegmentedControl } from '../base';

const OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}x` }));

export function PlaybackRateControl() {
  const { playback, settings } = useClientSession();
  const rate = useStore(settings.state, ({ playbackRate }) => playbackRate);
  return (
    <SegmentedControl
      label="Speed of waiting clips"
      options={OPTIONS}
      value={rate}
      onChange={playback.setRate}
    />
  );
}
