import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  EmptyState,
  Button,
  Row,
  Screen,
  SearchField,
  TapGuard,
  TapGuardProvider,
} from '../components/base';
import { DiscardSheet, Submit } from '../components/forms';
import { SelectedInvitees, UnavailableGroup, InviteeRow } from '../components/groups';
import { QueryBoundary, NoMatch, RowList } from '../components/lists';
import { useInvitePicker } from '../hooks/useInvitePicker';
import type { StackProps } from '../navigation/routes';
import { formatCount } from '../utils/textFormat';

const TITLE = 'Invite contacts';

export function InvitePickerScreen({ route: { params } }: StackProps<'InvitePicker'>) {
  const picker = useInvitePicker(params);
  if (picker.isGone) return <UnavailableGroup title={TITLE} />;
  return (
    <Screen
      back
      title={TITLE}
      actions={
        params.isNewGroup && <Button label="Skip" kind="link" size="row" onPress={picker.finish} />
      }
    >
      <View className="border-b border-divider">
        <Row
          icon="share"
          title="Share a join code"
          detail="For people who aren’t your contacts"
          onPress={picker.shareCode}
        />
      </View>
      <QueryBoundary what="Contacts" request={picker.request}>
        {picker.hasContacts ? (
          <TapGuardProvider isActive={picker.guard.isSaving}>
            <InviteeSelector {...picker} />
          </TapGuardProvider>
        ) : (
          <EmptyState
            icon="group-add"
            title="No contacts to invite yet"
            message="Share a join code so that people join by themselves, or add contacts and invite them."
          >
            {params.isNewGroup && (
              <Button label="Start talking" icon="mic" onPress={picker.finish} />
            )}
            <Button
              label="Add contact"
              icon="person-add"
              kind={params.isNewGroup ? 'second' : 'main'}
              onPress={picker.addContact}
            />
          </EmptyState>
        )}
      </QueryBoundary>
      <DiscardSheet guard={picker.guard} />
    </Screen>
  );
}

function InviteeSelector({
  query,
  setQuery,
  rows,
  selectedPeople,
  toggle,
  submission,
}: ReturnType<typeof useInvitePicker>) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
        className="mx-4 my-2"
      />
      <RowList
        searchKey={query}
        data={rows}
        renderItem={({ item }) => <InviteeRow invitee={item} onToggle={toggle} />}
        ListEmptyComponent={<NoMatch what="contact" />}
      />
      {selectedPeople.length > 0 && (
        <TapGuard>
          <View className="gap-2 border-t border-divider px-4 py-3">
            <TapGuard resetKey={selectedPeople.length}>
              <SelectedInvitees people={selectedPeople} onRemove={toggle} />
            </TapGuard>
            <Submit
              label={`Invite ${formatCount(selectedPeople.length, 'person', 'people')}`}
              submission={submission}
            />
          </View>
        </TapGuard>
      )}
    </KeyboardAvoidingView>
  );
}
