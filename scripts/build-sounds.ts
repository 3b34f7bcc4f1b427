import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 32_000;
/** A beep that starts or stops abruptly pops. */
const FADE_SECONDS = 0.006;
const METRONOME_BEAT_SECONDS = 60 / 110;

interface Beep {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
}

function createBeeps(
  frequenciesHz: readonly number[],
  intervalSeconds: number,
  durationSeconds: number,
): Beep[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    // Each beep is centred in its interval, so a loop's seam falls in silence.
    startSeconds: index * intervalSeconds + (intervalSeconds - durationSeconds) / 2,
    durationSeconds,
    frequencyHz,
  }));
}

// Android resource names allow only lower-case letters, digits and underscores.
const SOUNDS = [
  { fileName: 'cpr_start.wav', lengthSeconds: 0.4, beeps: createBeeps([880, 1320], 0.2, 0.17) },
  {
    fileName: 'cpr_cycle.wav',
    lengthSeconds: 1.5,
    beeps: createBeeps([1568, 1568, 1568], 0.5, 0.36),
  },
  {
    fileName: 'cpr_adrenaline.wav',
    lengthSeconds: 1.2,
    beeps: createBeeps([1976, 1319, 1976, 1319, 1976, 1319], 0.2, 0.17),
  },
  // 11 beats at 110 a minute last exactly 6 s, a whole number of samples, so the loop cannot drift.
  {
    fileName: 'cpr_metronome.wav',
    lengthSeconds: 6,
    beeps: createBeeps(Array(11).fill(1000), METRONOME_BEAT_SECONDS, 0.04),
  },
];

function calculateLevel(beep: Beep, timeSeconds: number): number {
  const offsetSeconds = timeSeconds - beep.startSeconds;
  const edgeSeconds = Math.min(offsetSeconds, beep.durationSeconds - offsetSeconds);
  if (edgeSeconds <= 0) return 0;
  const gain = Math.min(1, edgeSeconds / FADE_SECONDS);
  return gain * Math.sin(2 * Math.PI * beep.frequencyHz * offsetSeconds);
}

/** The header of a 16-bit mono PCM file. */
function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

function renderWav(beeps: readonly Beep[], lengthSeconds: number): Buffer {
  const sampleCount = Math.round(lengthSeconds * SAMPLE_RATE_HZ);
  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    const level = beeps.reduce(
      (sum, beep) => sum + calculateLevel(beep, index / SAMPLE_RATE_HZ),
      0,
    );
    data.writeInt16LE(Math.round(level * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);
  }
  return Buffer.concat([createWavHeader(data.length), data]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, beeps, lengthSeconds } of SOUNDS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderWav(beeps, lengthSeconds));
}
