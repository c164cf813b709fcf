import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import chimeSound from '../../assets/sounds/chime.wav';
import offerSound from '../../assets/sounds/offer.wav';
import type { Alarm } from '../ports';

const PULSES = [0, 600, 900];

let offer: AudioPlayer | undefined;
let chime: AudioPlayer | undefined;

function play(player: AudioPlayer): void {
  // A driver must hear an offer with the ringer off, and over a navigation app's voice.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  void player.seekTo(0);
  player.play();
}

export const alarm: Alarm = {
  ring() {
    const player = (offer ??= createAudioPlayer(offerSound));
    player.loop = true;
    play(player);
    Vibration.vibrate(PULSES, true);
    return () => {
      player.pause();
      Vibration.cancel();
    };
  },
  chime: () => play((chime ??= createAudioPlayer(chimeSound))),
};
