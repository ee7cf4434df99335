import { LOCALES, SCOPES, STAGES } from '@potato/core';
import { Command, InvalidArgumentError, Option } from 'commander';
import { existsSync } from 'node:fs';
import type { Errand } from '../errands/errands.ts';
import { errorCode, errorMessage } from '../errors.ts';
import { readSettings } from '../settings.ts';

// Each action imports what it needs, so that no command pays for loading another's code.

const MAX_PRO_DAYS = 36_500;

function parseDays(typed: string): number {
  const days = Number(typed);
  if (Number.isInteger(days) && days >= 1 && days <= MAX_PRO_DAYS) return days;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_PRO_DAYS}.`);
}

async function printErrand(errand: Errand): Promise<void> {
  const { runErrand } = await import('../errands/runErrand.ts');
  console.log(await runErrand(readSettings(process.env), errand));
}

const program = new Command('potato-diagnosis')
  .description('Tells what is wrong with a potato crop, and how urgent it is.')
  .showHelpAfterError('Add --help to see the options.');

program
  .command('diagnose')
  .description('diagnose photos, or folders of photos')
  .argument('<path...>', 'photos and folders')
  .addOption(new Option('--scope <scope>', 'what the photos show').choices(SCOPES).default('leaf'))
  .addOption(new Option('--stage <stage>', "the crop's stage").choices(STAGES))
  .addOption(
    new Option('--lang <lang>', 'the language of the advice').choices(LOCALES).default('en'),
  )
  .option('--json', 'print one JSON line for each photo, as replay does')
  .action(async (paths, options) =>
    (await import('./diagnose.command.ts')).diagnose(paths, options),
  );

program
  .command('replay')
  .description('run cases of photo, weather and messages, and print one JSON line for each')
  .argument('<cases.jsonl>', 'one case on each line')
  .action(async (path) => (await import('./replay.command.ts')).replay(path));

program
  .command('serve')
  .description('serve the API and the web app; needs SMTP_URL and WEATHER_URL')
  .action(async () => (await import('./serve.command.ts')).serve());

program
  .command('trial')
  .description('serve to this machine only, showing sign-in codes and selling Pro for nothing')
  .action(async () => (await import('./serve.command.ts')).trial());

program
  .command('alerts')
  .description("refresh every field's weather and raise its alerts now, as the daily job does")
  .action(() => printErrand({ name: 'checkAllFields', input: undefined }));

program
  .command('operator')
  .description('let a user open Admin')
  .argument('<email>', "the account's address")
  .option('--revoke', 'make them a grower again', false)
  .action((email, { revoke }) => printErrand({ name: 'grantOperator', input: { email, revoke } }));

program
  .command('pro')
  .description('give a user Pro without a purchase')
  .argument('<email>', "the account's address")
  .option('--days <days>', 'for how long, from now', parseDays, 365)
  .option('--revoke', 'end Pro now', false)
  .action((email, { days, revoke }) =>
    printErrand({ name: 'grantPro', input: { email, days: revoke ? null : days } }),
  );

function fail(error: unknown): never {
  console.error(errorMessage(error));
  process.exit(1);
}

// A reader such as `head` may leave early.
process.stdout.on('error', (error) =>
  errorCode(error) === 'EPIPE' ? process.exit() : fail(error),
);

if (existsSync('.env')) process.loadEnvFile();
await program.parseAsync().catch(fail);
