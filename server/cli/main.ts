#!/usr/bin/env node
import {Command, Option} from 'commander';
import {messageOf} from '../../src/domain/errors';

// Each command is loaded when it runs, so that a search does not wait for the server's libraries.
const program = new Command('card-companion');

program
  .command('serve')
  .description('run the API and the browser app')
  .action(async () => (await import('./serve')).serve({withApp: true}));

program
  .command('api')
  .description('run the API alone')
  .action(async () => (await import('./serve')).serve({withApp: false}));

program
  .command('catalogue')
  .description('build the card catalogue; a running server picks it up')
  .option('--cards <file>', 'the bulk card file, in place of the one in the card data folder')
  .option('--sets <file>', 'the list of sets')
  .option('--rulings <file>', 'the bulk rulings file')
  .option('--rules <file>', 'the Comprehensive Rules as plain text')
  .addOption(
    new Option('--sample', 'use the invented sample cards').conflicts([
      'cards',
      'sets',
      'rulings',
      'rules',
    ]),
  )
  .action(async options => (await import('../catalogue/refresh')).refreshCatalogue(options));

program
  .command('search')
  .description('answer one query a line from standard input')
  .action(async () => (await import('./search')).runSearch());

program
  .command('import <file>')
  .description("print a list's import preview, writing nothing")
  .addOption(new Option('--to <target>').choices(['deck', 'collection']).makeOptionMandatory())
  .action(async (file: string, {to}: {to: 'deck' | 'collection'}) =>
    (await import('./import')).runImport(file, to),
  );

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
