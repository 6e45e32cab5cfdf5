import { getUserErrorMessage, type OwnClip } from '@farhail/core';
import type { Member } from '@farhail/protocol';
import { useState } from 'react';
import { useMembers } from '../../hooks/useMembers';
import { useReceiptList } from '../../hooks/useReceipts';
import { sortByName } from '../../utils/lists';
import { Avatar, InlineError, Button, Row, SectionTitle, Sheet, SkeletonRows, Text } from '../base';

// A sheet does not virtualize its rows, and a group has up to 500 members.
const ROWS_PER_PAGE = 30;

interface Props {
  clip: OwnClip;
  open: boolean;
  onClose: () => void;
}

export function ReceiptSheet({ clip, open, onClose }: Props) {
  return (
    <Sheet title="Who heard your clip" open={open} onClose={onClose}>
      <RecipientList clip={clip} />
    </Sheet>
  );
}

function RecipientList({ clip }: { clip: OwnClip }) {
  const receiptsQuery = useReceiptList(clip);
  const membersQuery = useMembers(clip.conversationId);
  const error = receiptsQuery.error ?? membersQuery.error;
  const isLoading = receiptsQuery.isPending || membersQuery.isPending;

  const hasHeardByUser = new Map(
    receiptsQuery.data?.items.map(({ userId, hasHeard }) => [userId, hasHeard]),
  );
  const members = sortByName(membersQuery.data ?? [], ({ displayName }) => displayName);
  const filterMembers = (hasHeard: boolean) =>
    members.filter(({ userId }) => hasHeardByUser.get(userId) === hasHeard);
  return (
    <>
      <InlineError
        message={error && getUserErrorMessage(error)}
        onRetry={() => Promise.all([receiptsQuery.refetch(), membersQuery.refetch()])}
        className="px-4"
      />
      {isLoading && !error && <SkeletonRows />}
      {!!receiptsQuery.data?.recipientCount && hasHeardByUser.size === 0 && (
        <Text tone="foregroundMuted" className="p-6 text-center">
          This clip has been in a public group, so you can see only how many heard it.
        </Text>
      )}
      <RecipientSection title="Not heard yet" members={filterMembers(false)} />
      <RecipientSection title="Heard" members={filterMembers(true)} />
    </>
  );
}

function RecipientSection({ title, members }: { title: string; members: Member[] }) {
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  if (!members.length) return null;
  return (
    <>
      <SectionTitle>{`${title} (${members.length})`}</SectionTitle>
      {members.slice(0, rowCount).map(({ userId, displayName, avatarUrl }) => (
        <Row
          key={userId}
          title={displayName}
          leading={<Avatar name={displayName} url={avatarUrl} />}
        />
      ))}
      {members.length > rowCount && (
        <Button
          label="Show more"
          kind="second"
          size="row"
          className="mx-4"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
