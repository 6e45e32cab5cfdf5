import { ok } from 'node:assert';
import type { SimulatedClient, Scenario } from './scenario';

/** Once the faults have ended, no stored list or file of a phone has a deleted message. */
export function checkDeletions(
  { server }: Scenario,
  { phone, playedDeletedClip }: SimulatedClient,
) {
  ok(!playedDeletedClip, 'a clip played after its deletion had arrived');
  const storedText = [...phone.disk.values.values(), ...phone.disk.files.keys()].join();
  const messages = server.listViews(phone.id).flatMap(({ id, joinedSeq }) =>
    // A phone receives no deletions while its user is not a member.
    server.listMessages(id).filter(({ seq }) => seq > joinedSeq),
  );
  for (const { id, seq } of messages.filter(server.isDeleted))
    ok(!storedText.includes(id), `the deleted message with seq ${seq} is still stored`);
}
