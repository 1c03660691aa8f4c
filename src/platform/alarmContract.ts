/** `inexact`: Android may deliver it minutes late. `denied`: there will be no notification. */
export type Delivery = 'exact' | 'inexact' | 'denied';

/** The app's one scheduled notification, and the buzz that goes with it. */
export interface Alarm {
  /** Asks the user, if the system still allows the question. */
  askPermission(): Promise<void>;
  /** Replaces whatever was scheduled. */
  schedule(at: number, words: {title: string; body: string}): Promise<Delivery>;
  cancel(): Promise<void>;
  /** Where the user can allow exact alarms. */
  openSettings(): Promise<void>;
  buzz(pulses: number): void;
}
