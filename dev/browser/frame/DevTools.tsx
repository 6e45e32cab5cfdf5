import type { ClientSession } from '@farhail/core';
import { Button, Text } from '@farhail/mobile/components/base';
import { showToast } from '@farhail/mobile/utils/toasts';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ECHO_GROUP } from '../../demo/conversations';
import { DEMO_PEOPLE, getEmail, getFirstName, TEST_LOGINS } from '../../demo/people';
import { TestLogins } from '../../demo/TestLogins';
import type { BrowserPhone } from '../phone';
import { Inbox } from './Inbox';

function Card({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-1.5 rounded-[20px] border border-divider bg-surfaceBase p-4">
      <Text variant="rowTitle">{title}</Text>
      {children}
    </View>
  );
}

function Hint({ children }: PropsWithChildren) {
  return (
    <Text variant="second" tone="foregroundMuted">
      {children}
    </Text>
  );
}

async function selectEchoConversation({
  api,
  conversationStore,
  memberships,
  settings,
}: ClientSession) {
  const known = conversationStore.state
    .getState()
    .conversations.find(
      ({ name, peer }) =>
        name === ECHO_GROUP.name || peer?.displayName === DEMO_PEOPLE.echo.displayName,
    );
  if (known) return settings.selectConversation(known.id);
  const [group] = (await api.findGroups({ q: ECHO_GROUP.name })).items;
  if (group) await memberships.join(group.id);
}

async function openCopiedLink({ openLink }: BrowserPhone) {
  const url = /farhail:\/\/\S+/.exec(await navigator.clipboard.readText())?.[0];
  if (url) openLink(url);
  else showToast('The clipboard has no farhail:// link.');
}

function SessionTools({
  phone: { push, cache },
  session,
}: {
  phone: BrowserPhone;
  session: ClientSession;
}) {
  const { profileComplete } = useStore(session.profile.state);
  const { tunedTo } = useStore(session.settings.state);
  if (!profileComplete) return null;
  return (
    <>
      <Card title="On your own">
        <Hint>Hold the big button and speak, and Echo plays it back.</Hint>
        <Button
          label="Tune to Echo"
          kind="second"
          size="row"
          onPress={() => selectEchoConversation(session)}
          className="self-start"
        />
      </Card>
      <Card title="This phone">
        <Hint>A hidden tab acts as a locked phone.</Hint>
        <View className="flex-row gap-2">
          <Button label="Empty cache" kind="second" size="row" onPress={cache.empty} />
          {tunedTo && (
            <Button
              label="Test push"
              kind="second"
              size="row"
              onPress={() => push.deliver({ kind: 'clip', conversationId: tunedTo })}
            />
          )}
        </View>
      </Card>
    </>
  );
}

export function DevTools({ phone }: { phone: BrowserPhone }) {
  const { services, serverUrl } = phone;
  const state = useStore(services.client.state);
  const session = state.phase === 'signedIn' ? state.session : null;
  const [first, second] = TEST_LOGINS;
  const other = session?.profile.state.getState().email === getEmail(second) ? first : second;
  return (
    <View className="gap-3">
      <View className="gap-1 px-1 pb-1">
        <Text variant="header">Development tools</Text>
        <Hint>None of this is in the release.</Hint>
      </View>
      {state.phase === 'signedOut' && (
        <>
          <Card title="Test logins">
            <Hint>Three people who know each other.</Hint>
            <TestLogins client={services.client} serverUrl={serverUrl} />
          </Card>
          <Card title="Inbox">
            <Inbox serverUrl={serverUrl} />
          </Card>
        </>
      )}
      {session && <SessionTools phone={phone} session={session} />}
      <Card title="A join link">
        <Hint>Copy an invitation in one tab, and tap its link in another.</Hint>
        <Button
          label="Open the copied link"
          kind="second"
          size="row"
          onPress={() => openCopiedLink(phone)}
          className="self-start"
        />
      </Card>
      <Card title="A second person">
        <Hint>Each tab is a phone of its own.</Hint>
        <a href={`?as=${other}`} target="_blank" rel="noreferrer" className="self-start py-2">
          <Text variant="label" tone="foregroundPrimary" className="underline">
            Open {getFirstName(other)} in a new tab
          </Text>
        </a>
      </Card>
    </View>
  );
}
