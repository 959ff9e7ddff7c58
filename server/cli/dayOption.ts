import { InvalidArgumentError } from 'commander';
import type { Day } from '@gym-finder/core/contract/common';
import { FIELDS } from '@gym-finder/core/rules/fields';

/** Takes a date in any spelling that starts with its year, as a birth date may be typed. */
export function dayOption(typed: string): Day {
  const day = FIELDS.birthDate.read(typed);
  if (day === null)
    throw new InvalidArgumentError('Write a date with its year first, as 2027-04-01.');
  return day;
}
