import { NativeModules } from 'react-native';
import type { PlayerSimulator } from './PlayerSimulator';

let simulator: PlayerSimulator;

// react-native-video reads its module on import, so a test imports this file first.
NativeModules.VideoManager = {
  seekCmd: (_reactTag: number, timeSeconds: number, toleranceMs: number) =>
    simulator.seek(timeSeconds, toleranceMs),
  getCurrentPosition: async () => Math.fround(simulator.getReportedSeconds()),
  setPlayerPauseStateCmd: (_reactTag: number, isPaused: boolean) => {
    simulator.isPaused = isPaused;
  },
};

/** Sends the library's native commands to `playerSimulator`. */
export function connectSimulator(playerSimulator: PlayerSimulator): void {
  simulator = playerSimulator;
}
