import { getUserErrorMessage } from '@farhail/core';
import { DAY, formatJoinCode, JOIN_CODE } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useJoinCodeActions, useJoinCodeQuery } from '../../hooks/useJoinCode';
import { formatExpiry } from '../../utils/joinCodeLabels';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet, InlineError, Button, Row, Sheet, Spinner, TapGuard, Text } from '../base';

/** Opens the group's join code, to share or end it. */
export function JoinCodeRow({ groupId }: { groupId: string }) {
  const [openSheet, setOpenSheet] = useState<'code' | 'confirmEnd' | null>(null);
  const { shareCode, endCode } = useJoinCodeActions(groupId);
  const closeSheet = () => setOpenSheet(null);
  const sharing = useAction(() => {
    // On iOS an open sheet would cover the system's share sheet.
    closeSheet();
    return shareCode();
  });
  return (
    <>
      <Row
        icon="link"
        title="Join code"
        trailing={sharing.busy && <Spinner />}
        onPress={() => setOpenSheet('code')}
      />
      <Sheet title="Join code" open={openSheet === 'code'} onClose={closeSheet}>
        <View className="gap-3 px-6">
          <JoinCodeDetails
            groupId={groupId}
            onShare={sharing.run}
            onEnd={() => setOpenSheet('confirmEnd')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        open={openSheet === 'confirmEnd'}
        onClose={closeSheet}
        title="End this code?"
        message="Nobody can join with it any more. Those who already joined stay in the group."
        confirmLabel="End code"
        onConfirm={() => endCode().then(() => showToast('The join code has ended.'))}
      />
    </>
  );
}

interface DetailsProps {
  groupId: string;
  onShare: () => void;
  onEnd: () => void;
}

function JoinCodeDetails({ groupId, onShare, onEnd }: DetailsProps) {
  const { data: status, error, refetch } = useJoinCodeQuery(groupId);
  if (error) return <InlineError message={getUserErrorMessage(error)} onRetry={() => refetch()} />;
  if (!status) {
    return (
      <View className="h-32 justify-center">
        <Spinner label="Loading the join code" />
      </View>
    );
  }
  if (status.joinCode === null) {
    return (
      <TapGuard>
        <Text tone="foregroundMuted" className="pb-2 text-center">
          Anyone with the code can join for {JOIN_CODE.ttlMs / DAY} days, without being your
          contact.
        </Text>
        <Button label="Make and share a code" icon="share" onPress={onShare} />
      </TapGuard>
    );
  }
  return (
    <TapGuard>
      <Text
        selectable
        variant="lead"
        tight
        className="rounded-[18px] bg-surfaceMuted py-4 text-center"
      >
        {formatJoinCode(status.joinCode)}
      </Text>
      <Text variant="second" tone="foregroundMuted" className="pb-2 text-center">
        {`Anyone with it can join until\n${formatExpiry(status.expiresAt)}.`}
      </Text>
      <Button label="Share code" icon="share" onPress={onShare} />
      <Button label="End code" kind="second" onPress={onEnd} />
    </TapGuard>
  );
}
