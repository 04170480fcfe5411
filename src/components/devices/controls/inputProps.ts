import type { Control } from '../../../types/zigbee2mqtt';
import type { ControlBinding } from '../useControlBinding';

export interface InputProps<Kind extends Control> {
  control: Kind;
  /** The accessible name, which tells the input apart from the others on the screen. */
  label: string;
  binding: ControlBinding;
}
