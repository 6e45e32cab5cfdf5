import { SECOND } from '@farhail/protocol';

/** Delays the reply to the next request for `route`. Events are not delayed. */
export function delayReply({ link }, route: string, time, delayMs = SECOND) {
  const { request } = link.transport;
  link.transport.request = async (call) => {
    if (!`${call.method} ${call.path}`.startsWith(route)) return request(call);
    link.transport.request = request;
    const reply = await request(call);
    await new Promise((resolve) => time.setTimer(delayMs, resolve));
    return reply;
  };
}
