import { afterAll, describe, test } from 'vitest';
import { signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, connectUser } from './groupHelpers';

const server = await startTestServer();
afterAll(server.close);

async function registerPushToken(phone, pushToken = crypto.randomUUID()) {
  await phone.api.patchAccount({ pushToken });
  return {
    ...phone,
    pushToken,
    getPushCount: () => server.pushes.filter((push) => push.pushToken === pushToken).length,
  };
}

/** A member whose phone has a push token and no socket. */
async function createOfflineMember(conversationId) {
  const member = await registerPushToken(await signIn(server, 'Away'));
  await member.api.joinGroup(conversationId);
  return member;
}

// Some of these tests wait for the 5 s receipt timeout.
describe.concurrent('the clip push', () => {
  test('goes to a phone with no socket, but not to the sender’s, a muted, a blocking or a signed-out one', async ({
    expect,
  }) => {
    const { id, ana, ben } = await createConnectedGroup(server);
    const [offline, muted, blocking, signedOut] = await Promise.all(
      [id, id, id, id].map(createOfflineMember),
    );
    const sendersTablet = await registerPushToken(
      await signIn(server, undefined, { email: ana.email }),
    );
    const bensTablet = await registerPushToken(
      await signIn(server, undefined, { email: ben.email }),
    );
    await muted.api.patchMember(id, 'me', { muted: true });
    await blocking.api.blockUser(ana.id);
    await signedOut.api.signOut();
    await ana.talk(id);

    await expect
      .poll(() => server.pushes)
      .toContainEqual({ pushToken: offline.pushToken, kind: 'clip', conversationId: id });
    expect(
      [bensTablet, sendersTablet, muted, blocking, signedOut].map(({ getPushCount }) =>
        getPushCount(),
      ),
    ).toEqual([1, 0, 0, 0, 0]);
  });

  test('is sent once for a burst of unconfirmed clips, and again after a receipt', async ({
    expect,
  }) => {
    const { id, ana, ben, cy } = await createConnectedGroup(server);
    const [suspendedPhone, runningPhone] = await Promise.all([
      registerPushToken(ben),
      registerPushToken(cy),
    ]);
    runningPhone.socket.on('message', (message) =>
      runningPhone.socket.emit('received', { messageId: message.id }),
    );
    await ana.talk(id);
    await ana.talk(id);
    // This phone misses only the last clip, so its push shows that every receipt timeout has passed.
    const controlMember = await connectUser(await createOfflineMember(id));
    const last = await ana.talk(id);

    await expect.poll(controlMember.getPushCount).toBe(1);
    await expect.poll(suspendedPhone.getPushCount).toBe(1);
    await suspendedPhone.emitWithAck('received', { messageId: last.id });
    await ana.talk(id);
    await expect.poll(suspendedPhone.getPushCount).toBe(2);
    expect([controlMember.getPushCount(), runningPhone.getPushCount()]).toEqual([1, 0]);
  });

  test('is sent again to a phone that has connected and disconnected since its last push', async ({
    expect,
  }) => {
    const { id, ana } = await createConnectedGroup(server);
    const offline = await createOfflineMember(id);
    await ana.talk(id);
    await expect.poll(offline.getPushCount).toBe(1);
    (await offline.connect()).close();
    await ana.talk(id);
    await expect.poll(offline.getPushCount).toBe(2);
  });

  test('is sent after the clock was a year ahead for the previous push', async ({ expect }) => {
    const { id, ana } = await createConnectedGroup(server);
    const offline = await createOfflineMember(id);
    await server.serverStorage.database.query(
      `update sessions set toned_at = now() + interval '1 year' where user_id = $1`,
      [offline.id],
    );
    await ana.talk(id);
    await expect.poll(offline.getPushCount).toBe(1);
  });

  test('stops for an account when another one signs in on that phone', async ({ expect }) => {
    const { id, ana } = await createConnectedGroup(server);
    const [former, controlMember] = await Promise.all([id, id].map(createOfflineMember));
    await registerPushToken(await signIn(server, 'Next'), former.pushToken);
    await ana.talk(id);
    await expect.poll(controlMember.getPushCount).toBe(1);
    expect(former.getPushCount()).toBe(0);
  });
});
