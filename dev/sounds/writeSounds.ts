// Usage: npm run generate:sounds
import { writeFileSync } from 'node:fs';

import type { ReminderSound } from '@/domain/reminder';

const SAMPLE_RATE = 22_050;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.15;
const PEAK_AMPLITUDE = 0.89 * 32_767;

type Overtone = [frequencyRatio: number, gain: number, decaySeconds: number];
type Note = [startSeconds: number, frequencyHz: number];

interface SoundDefinition {
  durationSeconds: number;
  overtones: Overtone[];
  notes: Note[];
}

/** The notes lie between 500 and 1,100 Hz, which phone speakers play well and older ears still hear. */
const SOUNDS: Record<Exclude<ReminderSound, 'default' | 'silent'>, SoundDefinition> = {
  chime: {
    durationSeconds: 2.6,
    overtones: [
      [1, 1, 0.55],
      [2.76, 0.25, 0.25],
      [5.4, 0.06, 0.1],
    ],
    notes: [
      [0, 659.3],
      [0.24, 784],
      [0.48, 1046.5],
      [0.96, 784],
      [1.2, 1046.5],
    ],
  },
  bell: {
    durationSeconds: 3,
    overtones: [
      [0.5, 0.3, 0.9],
      [1, 1, 0.7],
      [1.2, 0.35, 0.45],
      [1.5, 0.2, 0.35],
      [2, 0.45, 0.3],
      [3, 0.12, 0.15],
    ],
    notes: [
      [0, 784],
      [0.9, 622.3],
    ],
  },
  marimba: {
    durationSeconds: 2.2,
    overtones: [
      [1, 1, 0.2],
      [4, 0.3, 0.05],
      [10, 0.05, 0.015],
    ],
    notes: [
      [0, 523.3],
      [0.16, 659.3],
      [0.32, 784],
      [0.48, 659.3],
      [0.96, 523.3],
      [1.12, 659.3],
      [1.28, 784],
      [1.44, 1046.5],
    ],
  },
};

/** A struck note is a sum of sine waves that decay exponentially. */
function sampleNote([startSeconds, frequencyHz]: Note, overtones: Overtone[], seconds: number): number {
  const elapsed = seconds - startSeconds;
  if (elapsed < 0) return 0;
  const sum = overtones.reduce(
    (total, [frequencyRatio, gain, decaySeconds]) =>
      total +
      gain *
        Math.exp(-elapsed / decaySeconds) *
        Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsed),
    0,
  );
  return sum * Math.min(1, elapsed / ATTACK_SECONDS);
}

function synthesizeSamples({ durationSeconds, overtones, notes }: SoundDefinition): Int16Array {
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const sum = notes.reduce((total, note) => total + sampleNote(note, overtones, seconds), 0);
    return sum * Math.min(1, (durationSeconds - seconds) / RELEASE_SECONDS);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Mono 16-bit linear PCM, which both platforms play. */
function encodeWav(samples: Int16Array): Buffer {
  return Buffer.concat([
    Buffer.from('RIFF'),
    Buffer.from(Uint32Array.of(36 + samples.byteLength).buffer),
    Buffer.from('WAVEfmt '),
    Buffer.from(Uint32Array.of(16).buffer), // Size of the format chunk.
    Buffer.from(Uint16Array.of(1, 1).buffer), // PCM, one channel.
    Buffer.from(Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2).buffer), // Samples and bytes per second.
    Buffer.from(Uint16Array.of(2, 16).buffer), // Bytes and bits per sample.
    Buffer.from('data'),
    Buffer.from(Uint32Array.of(samples.byteLength).buffer),
    Buffer.from(samples.buffer),
  ]);
}

for (const [name, definition] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(synthesizeSamples(definition)));
}
