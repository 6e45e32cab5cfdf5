import { readFileSync } from 'node:fs';
import { CLIP, SECOND } from '@farhail/protocol';
import { createTestGroup, expect, signIn, test as base } from './support';

const SPEECH = [...readFileSync(new URL('../fixtures/audio/speech-3s.m4a', import.meta.url))];
const LOUD_GAIN_DB = 0;
const QUIET_GAIN_DB = -20;
const BLOCK_MS = (512 / CLIP.sampleRate) * SECOND;
// AAC smears each edge by up to a frame.
const DURATION_TOLERANCE_MS = 60;

/** Measures the blocks that are within 30 dB of the loudest. */
function analyzeSpeech(blocks) {
  const maxPower = Math.max(...blocks.map(({ power }) => power));
  const isSpeech = ({ power }) => power > maxPower / 1000;
  const speechBlocks = blocks.filter(isSpeech);
  const totalPower = speechBlocks.reduce((sum, { power }) => sum + power, 0);
  return {
    levelDb: 10 * Math.log10(totalPower / speechBlocks.length),
    peak: Math.max(...blocks.map(({ peak }) => peak)),
    durationMs: (blocks.findLastIndex(isSpeech) - blocks.findIndex(isSpeech)) * BLOCK_MS,
  };
}

const test = base.extend({
  /** A new member records speech at `gainDb`. Resolves once the listener has played it. */
  async sendSpeech({ server, createTestClient }, provide) {
    const owner = await signIn(server, 'Bo');
    const group = await createTestGroup(owner);
    const { page } = await createTestClient(owner);
    // The meter would count the tone after a clip as speech.
    await page.evaluate(() => {
      const { session } = window.farhailPhone.services.client.state.getState();
      session.settings.change({ playsTones: false });
    });

    await provide(async (gainDb) => {
      const person = await signIn(server, 'Ann');
      await person.api.joinGroup(group.id);
      const talker = await createTestClient(person);
      await page.evaluate(() => window.outputMeter.start());

      await talker.press();
      const inputBlocks = await talker.page.evaluate(
        (args) => window.fakeMicrophone.playFile(...args),
        [SPEECH, gainDb],
      );
      await talker.release();

      await page.waitForFunction(() => {
        const { blocks } = window.outputMeter;
        const lastSoundIndex = blocks.findLastIndex(({ peak }) => peak > 0.001);
        return lastSoundIndex >= 0 && blocks.length - lastSoundIndex > 100;
      });
      await talker.context.close();
      const outputBlocks = await page.evaluate(() => window.outputMeter.blocks);
      return { input: analyzeSpeech(inputBlocks), output: analyzeSpeech(outputBlocks) };
    });
  },
});

test('two talkers 20 dB apart play within 4 dB, without clipping', async ({ sendSpeech }) => {
  const loud = await sendSpeech(LOUD_GAIN_DB);
  const quiet = await sendSpeech(QUIET_GAIN_DB);

  expect(loud.input.levelDb - quiet.input.levelDb).toBeCloseTo(20);
  expect(Math.abs(loud.output.levelDb - quiet.output.levelDb)).toBeLessThan(4);
  expect(Math.max(loud.output.peak, quiet.output.peak)).toBeLessThan(1);
});

test('an amplified clip plays from its first word to its last', async ({ sendSpeech }) => {
  const { input, output } = await sendSpeech(QUIET_GAIN_DB);
  expect(Math.abs(output.durationMs - input.durationMs)).toBeLessThan(DURATION_TOLERANCE_MS);
});
