import { CONTACTS_SCOPE, intersectTags, type Contact } from '@farhail/protocol';
import { memo } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { getContactRelation, useContactChanges } from '../../hooks/useContacts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/usePresence';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { IconButton, Button, Row, type ButtonProps } from '../base';
import { PresenceAvatar } from '../presence';
import { TagList } from '../profile';

interface Props {
  contact: Contact;
  onMore: (contactId: string) => void;
}

/** A contact, who opens Talk, or a request with its answers. */
export const ContactEntry = memo(function ContactEntry({ contact, onMore }: Props) {
  const { id, person, conversationId } = contact;
  const { accept, decline, deleteContact } = useContactChanges();
  const { interestTags } = useAccount();
  const navigateTo = useAppNavigation();
  const isOnline = useIsOnline(CONTACTS_SCOPE, person.id);

  const name = person.displayName;
  const personProps = {
    title: name,
    leading: <PresenceAvatar name={name} url={person.avatarUrl} isOnline={isOnline} />,
  };
  const tags = (
    <TagList tags={person.interestTags} shared={intersectTags(person.interestTags, interestTags)} />
  );
  const moreButton = (
    <IconButton
      icon="more-horiz"
      label={`More about ${name}`}
      tone="foregroundMuted"
      onPress={() => onMore(id)}
    />
  );
  const renderActionButton = (
    label: string,
    change: typeof accept,
    buttonProps: Partial<ButtonProps>,
  ) => (
    <Button
      key={label + id}
      label={label}
      aria-label={joinAccessibilityLabel(label, name)}
      size="row"
      onPress={() => change(contact)}
      {...buttonProps}
    />
  );

  switch (getContactRelation(contact)) {
    case 'contact':
      return (
        <Row
          {...personProps}
          aria-label={joinAccessibilityLabel(`Talk to ${name}`, isOnline && 'online')}
          actions={moreButton}
          onPress={() => conversationId && navigateTo.talk(conversationId)}
        >
          {tags}
        </Row>
      );
    case 'outgoing':
      return (
        <Row
          {...personProps}
          detail="Requested"
          actions={renderActionButton('Take back', deleteContact, { kind: 'second' })}
        />
      );
    case 'incoming':
      return (
        <>
          <Row {...personProps} actions={moreButton}>
            {tags}
          </Row>
          <View className="-mt-1.5 flex-row gap-2 pb-1 pl-[76px] pr-4">
            {renderActionButton('Accept', accept, { className: 'flex-1' })}
            {renderActionButton('Decline', decline, { kind: 'second', className: 'flex-1' })}
          </View>
        </>
      );
  }
});
