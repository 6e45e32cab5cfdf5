import { afterAll, describe, test } from 'vitest';
import { signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, online } from './crew';

const server = await startTestServer();
afterAll(server.close);

async function withPush(phone, pushToken = crypto.randomUUID()) {
  await phone.api.patchAccount({ pushToken });
  return {
    ...phone,
    pushToken,
    tones: () => server.pushes.filter((push) => push.pushToken === pushToken).length,
  };
}

/** A member whose phone has a push token and no socket. */
async function absentMember(conversationId) {
  const member = await withPush(await signIn(server, 'Away'));
  await member.api.join(conversationId);
  return member;
}

// Some of these wait out the five seconds that a phone has to confirm a clip.
describe.concurrent('the push tone', () => {
  test('goes to a phone with no socket, but not to the sender’s, a muted, a blocking or a signed-out one', async ({
    expect,
  }) => {
    const { id, ana, ben } = await createConnectedGroup(server);
    const [away, muted, blocking, signedOut] = await Promise.all(
      [id, id, id, id].map(absentMember),
    );
    const sendersTablet = await withPush(await signIn(server, undefined, { email: ana.email }));
    const bensTablet = await withPush(await signIn(server, undefined, { email: ben.email }));
    await muted.api.patchMember(id, 'me', { muted: true });
    await blocking.api.block(ana.id);
    await signedOut.api.signOut();
    await ana.talk(id);

    await expect
      .poll(() => server.pushes)
      .toContainEqual({ pushToken: away.pushToken, kind: 'clip', conversationId: id });
    expect(
      [bensTablet, sendersTablet, muted, blocking, signedOut].map(({ tones }) => tones()),
    ).toEqual([1, 0, 0, 0, 0]);
  });

  test('sounds once for a burst that a frozen phone does not confirm, and again after it has woken', async ({
    expect,
  }) => {
    const { id, ana, ben, cy } = await createConnectedGroup(server);
    const [frozen, awake] = await Promise.all([withPush(ben), withPush(cy)]);
    awake.socket.on('message', (message) =>
      awake.socket.emit('received', { messageId: message.id }),
    );
    await ana.talk(id);
    await ana.talk(id);
    // This phone misses only the last clip, so its tone marks the end of the burst's deadlines.
    const witness = await online(await absentMember(id));
    const last = await ana.talk(id);

    await expect.poll(witness.tones).toBe(1);
    await expect.poll(frozen.tones).toBe(1);
    await frozen.ask('received', { messageId: last.id });
    await ana.talk(id);
    await expect.poll(frozen.tones).toBe(2);
    expect([witness.tones(), awake.tones()]).toEqual([1, 0]);
  });

  test('sounds again for a phone that has connected and gone away since its last one', async ({
    expect,
  }) => {
    const { id, ana } = await createConnectedGroup(server);
    const away = await absentMember(id);
    await ana.talk(id);
    await expect.poll(away.tones).toBe(1);
    (await away.connect()).close();
    await ana.talk(id);
    await expect.poll(away.tones).toBe(2);
  });

  test('is sent after the clock was a year ahead for the previous push', async ({ expect }) => {
    const { id, ana } = await createConnectedGroup(server);
    const away = await absentMember(id);
    await server.home.database.query(
      `update sessions set toned_at = now() + interval '1 year' where user_id = $1`,
      [away.id],
    );
    await ana.talk(id);
    await expect.poll(away.tones).toBe(1);
  });

  test('stops for an account when another one signs in on that phone', async ({ expect }) => {
    const { id, ana } = await createConnectedGroup(server);
    const [former, witness] = await Promise.all([id, id].map(absentMember));
    await withPush(await signIn(server, 'Next'), former.pushToken);
    await ana.talk(id);
    await expect.poll(witness.tones).toBe(1);
    expect(former.tones()).toBe(0);
  });
});
