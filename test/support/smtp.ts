import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback that keeps what it is sent, headers and all. */
export async function startSmtpListener({ maxClients }: { maxClients?: number } = {}) {
  const mails: { from: string; to: string; text: string }[] = [];
  let refusal: Error | undefined;
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    maxClients,
    onRcptTo: (_address, _session, done) => done(refusal),
    async onData(stream, { envelope }, done) {
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        text: await text(stream),
      });
      done();
    },
  });
  // A server that is killed resets its connections.
  listener.on('error', () => {});
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    mails,
    refuseWith: (responseCode: number, words: string) =>
      void (refusal = Object.assign(new Error(words), { responseCode })),
    accept: () => void (refusal = undefined),
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
}
