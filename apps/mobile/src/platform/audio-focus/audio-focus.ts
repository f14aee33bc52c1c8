export interface AudioFocus {
  /** The duration of a successful `acquire`. */
  leadTimeMs: number;
  /**
   * Ducks other audio and plays the chime at `volume`. Resolves when a Bluetooth output has had
   * time to wake. During a phone call it rejects on iOS and stays pending on Android.
   */
  acquire(volume: number): Promise<void>;
  /** The system keeps the chime of a pending `acquire` from playing, as during a phone call. */
  isWithheld(): boolean;
  /** Restores other audio, and abandons a pending `acquire`. Safe to call without the focus. */
  release(): Promise<void>;
}
