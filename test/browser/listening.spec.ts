import { expect, groupOf, sendTone, signIn, test } from './support';

test('acceptance check 4, ordered floor: two who talk at once are heard whole, one after the other, in server order', async ({
  server,
  phoneOf,
}) => {
  const people = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)));
  const [ann, bo, cy] = people;
  const group = await groupOf(ann, [bo, cy]);
  const [anns, bos, cys] = await Promise.all(people.map((person) => phoneOf(person)));

  await Promise.all([anns.press(), bos.press()]);
  const said = { [ann.id]: { hertz: 700, ms: 2000 }, [bo.id]: { hertz: 1100, ms: 2000 } };
  await Promise.all([anns.hum(said[ann.id]), bos.hum(said[bo.id])]);
  await Promise.all([anns.release(), bos.release()]);

  const history = async () => (await cy.api.history(group.id, {})).items;
  await expect.poll(history).toHaveLength(2);
  await cys.hears(...(await history()).map(({ senderId }) => said[senderId]));
  await anns.hears(said[bo.id]);
  await bos.hears(said[ann.id]);
  await anns.hears(said[bo.id], await sendTone(cy, group, 1700));
});
