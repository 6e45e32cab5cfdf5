import { intersectTags, type Contact } from '@farhail/protocol';
import type { PersonCard } from '../../components/contacts';
import { isolateBidiText } from '../../utils/textFormat';
import { useAccount } from '../useAccount';
import { useBlockAction, type SheetAction } from '../useBlockAction';
import { useContactChanges } from '../useContacts';
import { useAppNavigation } from '../useAppNavigation';
import { useReportAction } from '../useReportAction';

export function useContactCard(contact: Contact | undefined): PersonCard | undefined {
  const { interestTags } = useAccount();
  const { deleteContact } = useContactChanges();
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();
  const navigateTo = useAppNavigation();
  if (!contact) return undefined;

  const { person, status, conversationId } = contact;
  const name = isolateBidiText(person.displayName);
  const acceptedContactActions: SheetAction[] = conversationId
    ? [
        {
          icon: 'chat-bubble-outline',
          label: 'Open chat',
          run: () => navigateTo.chat(conversationId),
        },
        {
          icon: 'person-remove',
          label: 'Remove contact',
          danger: true,
          confirmation: {
            title: `Remove ${name}?`,
            message:
              'Your chat stays, but neither of you can send to it until you are contacts again.',
            confirmLabel: 'Remove',
            successMessage: `${name} is no longer your contact.`,
          },
          run: () => deleteContact(contact),
        },
      ]
    : [];
  return {
    person,
    statusLabel: status === 'accepted' ? 'Contact' : '',
    sharedTags: intersectTags(person.interestTags, interestTags),
    canRequestContact: false,
    actions: [
      ...acceptedContactActions,
      createBlockAction(person),
      createReportAction({ name: person.displayName, target: { userId: person.id } }),
    ],
  };
}
