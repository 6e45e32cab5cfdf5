import { CONTACTS_SCOPE } from '@farhail/protocol';
import { EmptyState, IconButton, Button, Screen, SectionTitle } from '../components/base';
import { AddByCodeSheet, ContactEntry, OwnCode, PersonSheet } from '../components/contacts';
import { QueryBoundary, RowList } from '../components/lists';
import { useContactList } from '../hooks/useContactList';
import { usePresenceSubscription } from '../hooks/usePresence';
import type { TabProps } from '../navigation/routes';

export function ContactsScreen(props: TabProps<'Contacts'>) {
  const { request, rows, card, openCard, closeCard, isAdding, setAdding, codeForm } =
    useContactList(props);
  usePresenceSubscription(CONTACTS_SCOPE);
  const hasAny = rows.length > 0;
  return (
    <Screen
      title="Contacts"
      actions={
        hasAny && (
          <IconButton
            icon="person-add"
            label="Add contact"
            tone="foregroundPrimary"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {!hasAny && <OwnCode />}
      <QueryBoundary what="Contacts" request={request}>
        {hasAny ? (
          <RowList
            data={rows}
            ListHeaderComponent={OwnCode}
            getItemType={(row) => ('heading' in row ? 'heading' : row.status)}
            renderItem={({ item }) =>
              'heading' in item ? (
                <SectionTitle>{item.heading}</SectionTitle>
              ) : (
                <ContactEntry contact={item} onMore={openCard} />
              )
            }
          />
        ) : (
          <EmptyState
            icon="people"
            title="No contacts yet"
            message="Give someone your code or enter theirs. You can also add people you meet in public groups."
          >
            <Button label="Add contact" icon="person-add" onPress={() => setAdding(true)} />
          </EmptyState>
        )}
      </QueryBoundary>
      <AddByCodeSheet open={isAdding} onClose={() => setAdding(false)} form={codeForm} />
      <PersonSheet card={card} onClose={closeCard} />
    </Screen>
  );
}
