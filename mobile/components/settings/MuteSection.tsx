import { useGroupCounts, useOwnGroups } from '../../hooks/useOwnGroups';
import { Icon, Row, SectionTitle } from '../base';
import { GroupMuteRow } from './GroupMuteRow';

const MOST_SHOWN_IN_PLACE = 5;

/** A few groups are listed in place. More would bury the rest of Settings, so they get a screen. */
export function MuteSection({ onOpenAll }: { onOpenAll: () => void }) {
  const { total, muted } = useGroupCounts();
  if (!total) return null;
  return (
    <>
      <SectionTitle>Mute groups</SectionTitle>
      {total > MOST_SHOWN_IN_PLACE ? (
        <Row
          icon="volume-off"
          title="Choose groups to mute"
          detail={`${muted || 'None'} of ${total} muted`}
          trailing={<Icon name="chevron-right" tone="foregroundMuted" />}
          onPress={onOpenAll}
        />
      ) : (
        <EveryGroup />
      )}
    </>
  );
}

function EveryGroup() {
  return useOwnGroups().map((group) => <GroupMuteRow key={group.id} group={group} />);
}
