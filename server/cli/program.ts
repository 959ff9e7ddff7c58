import { Command } from 'commander';
import { version } from '../../package.json';

export const program = new Command('gym-finder')
  .description(
    'Runs Gym Membership Finder and its back office. Settings are environment variables.',
  )
  .version(version)
  .showHelpAfterError('Add --help for the options and an example.')
  .addHelpText('after', '\nExample:\n  gym-finder serve --sandbox');

/** Each command's code loads only when it runs, so that the others start quickly. */
export function command(name: string, description: string, ...help: string[]): Command {
  return program
    .command(name)
    .description(description)
    .option('--json', 'print JSON instead of plain text')
    .addHelpText('after', `\n${help.join('\n')}`);
}
