import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import type { Tone } from './alerts';

/** Longer than the longest tone. */
const TONE_RELEASE_DELAY_MS = 4000;

/**
 * One, three and two pulses. Android alternates pauses and pulses. iOS reads every entry as the
 * delay before another pulse of a fixed length.
 */
const VIBRATION_PATTERNS_MS: Record<Tone, number[]> =
  Platform.OS === 'ios'
    ? { start: [0], cycle: [0, 900, 900], adrenaline: [0, 800] }
    : { start: [0, 200], cycle: [0, 600, 300, 600, 300, 600], adrenaline: [0, 400, 400, 400] };

function getAssetId(sound: Tone | 'metronome'): number {
  return {
    start: require('../../assets/sounds/cpr_start.wav'),
    cycle: require('../../assets/sounds/cpr_cycle.wav'),
    adrenaline: require('../../assets/sounds/cpr_adrenaline.wav'),
    metronome: require('../../assets/sounds/cpr_metronome.wav'),
  }[sound];
}

/** Resolves to the function that stops the sound and frees its player. */
async function playSound(sound: Tone | 'metronome'): Promise<() => void> {
  // mixWithOthers takes no audio focus, so another app's sound cannot pause the metronome.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = createAudioPlayer(getAssetId(sound));
  player.loop = sound === 'metronome';
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
}

export async function playTone(tone: Tone): Promise<void> {
  Vibration.vibrate(VIBRATION_PATTERNS_MS[tone]);
  setTimeout(await playSound(tone), TONE_RELEASE_DELAY_MS);
}

export function startMetronome(): Promise<() => void> {
  return playSound('metronome');
}
