import type { Page } from 'playwright-core';

interface PlayedAudio {
  url: string;
  positionSeconds: number;
  isPlaying: boolean;
}

/**
 * Observes each sound that the page starts from now on, and plays it `playbackRate` times as fast.
 * Returns a function that lists them.
 */
export async function spyOnAudio(page: Page, playbackRate = 1) {
  const sounds = await page.evaluateHandle((rate) => {
    const playedSounds: PlayedAudio[] = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      const sound = { url: this.src, positionSeconds: 0, isPlaying: false };
      playedSounds.push(sound);
      for (const eventName of ['timeupdate', 'pause', 'emptied']) {
        this.addEventListener(
          eventName,
          () => {
            sound.positionSeconds = Math.max(sound.positionSeconds, this.currentTime);
            sound.isPlaying = !this.paused;
          },
          // Runs before the app's own listener, which may unload the element.
          { capture: true },
        );
      }
      this.playbackRate = rate;
      return play.call(this);
    };
    return playedSounds;
  }, playbackRate);
  return () => sounds.jsonValue();
}
