import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback that records each mail with its headers. */
export async function startSmtpListener({ maxClients }: { maxClients?: number } = {}) {
  const mails: { from: string; to: string; text: string }[] = [];
  let rejection: Error | undefined;
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    maxClients,
    onRcptTo: (_address, _session, done) => done(rejection),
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
    rejectRecipients: (responseCode: number, message: string) =>
      void (rejection = Object.assign(new Error(message), { responseCode })),
    accept: () => void (rejection = undefined),
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
}
