import { sensors } from '../sensors';

export function defineTask(
  name: string,
  task: (body: object) => Promise<unknown>,
) {
  sensors.definedTasks.set(name, task);
}
