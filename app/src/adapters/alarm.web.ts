import chimeSound from '../../assets/sounds/chime.wav';
import offerSound from '../../assets/sounds/offer.wav';
import type { Alarm } from '../ports';

const PULSES = [600, 900, 600, 900, 600];

function play(sound: typeof offerSound, { loop }: { loop: boolean }): HTMLAudioElement {
  const audio = Object.assign(new Audio(String(sound)), { loop });
  // A browser plays nothing until the page has been touched. The screen shows the news anyway.
  audio.play().catch(() => undefined);
  return audio;
}

/** Safari cannot vibrate, and Chrome logs an error if it is asked before the page is touched. */
function vibrate(pattern: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const alarm: Alarm = {
  ring() {
    const audio = play(offerSound, { loop: true });
    vibrate(PULSES);
    return () => {
      audio.pause();
      vibrate([]);
    };
  },
  chime: () => void play(chimeSound, { loop: false }),
};
