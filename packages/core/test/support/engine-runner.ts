/** Runs the alert engine on a simulated clock, with a tile source and a voice that answer at once. */
import type { AlertEffect, UntimedAlertEvent } from '../../src/alerts/alert-events.ts';
import { reduceAlertState } from '../../src/alerts/alert-reducer.ts';
import type { AlertState } from '../../src/alerts/alert-state.ts';
import type { LocationFix } from '../../src/roads/location-fix.ts';
import type { RoadTile } from '../../src/roads/road-tile.ts';
import type { TileId } from '../../src/roads/tile-grid.ts';
import { SECOND_MS } from '../../src/time/clock.ts';

export interface EngineRunnerOptions {
  initialState: AlertState;
  startMs: number;
  /** Null is a tile that cannot be loaded. */
  loadTile: (tileId: TileId) => RoadTile | null | Promise<RoadTile | null>;
  onEffect: (effect: AlertEffect, nowMs: number) => void;
  reduce?: typeof reduceAlertState;
}

interface EngineRunner {
  state: AlertState;
  nowMs: number;
  /** False during a phone call. */
  isAudioAvailable: boolean;
  utteranceDurationMs: number;
  dispatch(event: UntimedAlertEvent): Promise<void>;
  /** Ticks on each second before `timeMs`. */
  advanceTo(timeMs: number): Promise<void>;
  receiveFix(fix: LocationFix): Promise<void>;
}

export function createEngineRunner(options: EngineRunnerOptions): EngineRunner {
  const { initialState, startMs, loadTile, onEffect, reduce = reduceAlertState } = options;
  let nextTickMs = startMs;
  let utterance: { id: number; endMs: number } | null = null;

  async function runEffect(effect: AlertEffect): Promise<void> {
    onEffect(effect, runner.nowMs);
    if (effect.type === 'speak') {
      utterance = { id: effect.utterance.id, endMs: runner.nowMs + runner.utteranceDurationMs };
    } else if (effect.type === 'acquire_audio' && runner.isAudioAvailable) {
      await runner.dispatch({ type: 'audio_ready' });
    } else if (effect.type === 'load_road_tiles') {
      for (const tileId of effect.tileIds) {
        const tile = await loadTile(tileId);
        if (tile !== null) await runner.dispatch({ type: 'road_tile_loaded', tile });
      }
    }
  }

  const runner: EngineRunner = {
    state: initialState,
    nowMs: startMs,
    isAudioAvailable: true,
    utteranceDurationMs: 4 * SECOND_MS,
    async dispatch(event) {
      const { state, effects } = reduce(runner.state, { ...event, nowMs: runner.nowMs });
      runner.state = state;
      for (const effect of effects) await runEffect(effect);
    },
    async advanceTo(timeMs) {
      for (; nextTickMs < timeMs; nextTickMs += SECOND_MS) {
        runner.nowMs = Math.max(runner.nowMs, nextTickMs);
        await runner.dispatch({ type: 'tick' });
        if (utterance !== null && utterance.endMs <= runner.nowMs) {
          const utteranceId = utterance.id;
          utterance = null;
          await runner.dispatch({ type: 'utterance_ended', utteranceId });
        }
      }
      runner.nowMs = Math.max(runner.nowMs, timeMs);
    },
    async receiveFix(fix) {
      await runner.advanceTo(fix.timeMs);
      await runner.dispatch({ type: 'fixes_received', fixes: [fix] });
    },
  };
  return runner;
}
