import type { Coordinates } from '@inkgrove/domain';

export interface LocationService {
  /** Reads the current permission without showing a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt where the system still allows it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** The result is not rounded, so `readApproximatePosition` must stay its only caller. */
  getPosition(): Promise<Coordinates>;
  openSystemSettings(): Promise<void>;
}
