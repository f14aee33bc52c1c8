export interface AudioFocus {
  /**
   * Ducks other audio and plays the chime at `volume`. Resolves when a Bluetooth output has had
   * time to wake, and rejects when the system refuses the focus, as it does during a phone call.
   */
  acquire(volume: number): Promise<void>;
  /** Restores other audio. Safe to call without the focus. */
  release(): Promise<void>;
}
