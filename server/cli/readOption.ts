import { type CellReader, tidy } from '../catalog/csv/cells';

/** Reads an option's value as an imported cell would be read. */
export function readOption<Value>(name: string, typed: string, reader: CellReader<Value>): Value {
  try {
    return reader(tidy(typed));
  } catch (error) {
    throw new Error(`${name} ${(error as Error).message}.`);
  }
}
