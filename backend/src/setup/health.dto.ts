import type { Mode } from '../config/settings';

export class HealthDto {
  status!: 'ok';
  mode!: Mode;
}
