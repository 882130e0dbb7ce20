import {AppState} from 'react-native';
import {MINUTE, SECOND} from '../domain/dates';
import {followTimeZone} from './device/timeZone';

/**
 * Calls listeners as each period turns, and on return to the app, since timers
 * pause in the background. Listeners read the time themselves.
 */
function createPulse(period) {
  const listeners = new Set();
  let timer;
  let appState;

  function wait() {
    clearTimeout(timer);
    timer = setTimeout(beat, period - (Date.now() % period));
  }
  function beat() {
    wait();
    followTimeZone();
    listeners.forEach(listener => listener());
  }

  return listener => {
    if (listeners.size === 0) {
      wait();
      appState = AppState.addEventListener('change', beat);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      clearTimeout(timer);
      appState.remove();
    };
  };
}

export const everySecond = createPulse(SECOND);
export const everyMinute = createPulse(MINUTE);
