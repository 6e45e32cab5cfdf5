import type { InterestTag, PublicProfile } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useInlineError } from '../../hooks/useInlineError';
import type { SheetAction } from '../../hooks/useBlockAction';
import { useContactStep } from '../../hooks/useContactStep';
import { formatCount, joinWithSeparator } from '../../utils/textFormat';
import { InlineError, Button, Sheet, Text } from '../base';
import { CardHeader } from '../profile';
import { ActionConfirmSheet, ActionRows } from './SheetActions';

export interface PersonCard {
  person: PublicProfile;
  /** Their role, or what they are to the user. */
  statusLabel: string;
  sharedTags: InterestTag[];
  /** Whether the card may offer Add contact. */
  canRequestContact: boolean;
  actions: SheetAction[];
}

/** A person's card. A confirmation replaces it for any action that has a `question`. */
export function PersonSheet({ card, onClose }: { card?: PersonCard; onClose: () => void }) {
  const [actionToConfirm, setActionToConfirm] = useState<SheetAction>();

  function requestConfirmation(action: SheetAction) {
    setActionToConfirm(action);
    onClose();
  }

  return (
    <>
      <Sheet untitled open={!!card} onClose={onClose} title={card?.person.displayName ?? ''}>
        {card && <Card {...card} onRequestConfirmation={requestConfirmation} onClose={onClose} />}
      </Sheet>
      <ActionConfirmSheet action={actionToConfirm} onClose={() => setActionToConfirm(undefined)} />
    </>
  );
}

function Card({
  person,
  statusLabel,
  sharedTags,
  canRequestContact,
  actions,
  onRequestConfirmation,
  onClose,
}: PersonCard & { onRequestConfirmation: (action: SheetAction) => void; onClose: () => void }) {
  const step = useContactStep(person, canRequestContact);
  const { attempt, failure } = useInlineError();

  function selectAction(action: SheetAction) {
    if (action.confirmation) return onRequestConfirmation(action);
    if (action.opensSheet) onClose();
    return attempt(action.run);
  }

  return (
    <View className="gap-4">
      <CardHeader
        name={person.displayName}
        avatarUrl={person.avatarUrl}
        subtitle={joinWithSeparator(
          statusLabel,
          sharedTags.length > 0 && formatCount(sharedTags.length, 'shared interest'),
        )}
        tags={person.interestTags}
        shared={sharedTags}
      />
      {!!step?.note && (
        <Text variant="label" className="-mb-2 px-6 text-center">
          {step.note}
        </Text>
      )}
      <InlineError message={failure} className="px-6" />
      {step && (
        <Button {...step} onPress={() => attempt(() => step.onPress?.())} className="mx-6" />
      )}
      {actions.length > 0 && (
        <View className="border-t border-divider px-2 pt-1">
          <ActionRows actions={actions} onSelect={selectAction} />
        </View>
      )}
    </View>
  );
}
