import { InvalidArgumentError, type Command } from 'commander';

import { TAXI_TYPES, type TaxiType } from '@/core/contract/vehicle';
import { findTableInForce } from '@/core/fares/fareTables';
import {
  MAX_DISTANCE_KM,
  MAX_TOLLS_HKD,
  MAX_WAITING_MIN,
  parseDistanceM,
  parseTollsHkd,
  parseWaitingS,
  type ParsedInput,
} from '@/core/fares/inputs';
import { calculateTaxiFare } from '@/core/fares/taxiFare';
import type { Instant } from '@/core/time';

import { createChoiceOption } from '../admin/arguments';
import { parseEffectiveFrom, readFareTableFile } from './tableFile';

interface QuoteOptions {
  table: string;
  type: TaxiType;
  /** Parsed into metres. */
  km: number;
  /** Parsed into seconds. */
  wait: number;
  tolls: number;
  at?: Instant;
}

function createNumberParser(
  parse: (text: string) => ParsedInput,
  expected: string,
): (text: string) => number {
  return (text) => {
    const parsed = parse(text);
    if (!parsed.ok) throw new InvalidArgumentError(`Expected ${expected}.`);
    return parsed.value;
  };
}

function parseTimeArgument(text: string): Instant {
  const instant = parseEffectiveFrom(text);
  if (instant === null) throw new InvalidArgumentError('Expected a date such as 2027-07-14.');
  return instant;
}

async function printQuote(options: QuoteOptions): Promise<void> {
  const { type, km: distanceM, wait: waitingS, tolls: tollsHkd, at } = options;
  const table = findTableInForce(await readFareTableFile(options.table), type, at ?? Infinity);
  if (!table) {
    throw new Error(
      `${options.table}: no table with taxiType ${type}${at ? ` is in force at ${at}` : ''}`,
    );
  }
  const { items, totalHkd } = calculateTaxiFare(table, { distanceM, waitingS, tollsHkd });
  console.log(`${table.taxiType}, version ${table.version}`);
  for (const { kind, count, unitHkd, amountHkd } of items) {
    console.log(`${kind}: ${count} x ${unitHkd.toFixed(1)} = ${amountHkd.toFixed(1)}`);
  }
  console.log(totalHkd.toFixed(1));
}

export function registerQuoteCommand(fares: Command): void {
  fares
    .command('quote')
    .description('price a trip from a table file, without a database; the last line is the fare')
    .requiredOption('--table <file>', 'a JSON array of fare tables')
    .addOption(createChoiceOption('--type <type>', 'taxi type', TAXI_TYPES).makeOptionMandatory())
    .requiredOption(
      '--km <distance>',
      'distance in kilometres',
      createNumberParser(parseDistanceM, `0 to ${MAX_DISTANCE_KM}, with up to 3 decimals`),
    )
    .option(
      '--wait <minutes>',
      'waiting time',
      createNumberParser(parseWaitingS, `0 to ${MAX_WAITING_MIN}, with up to 2 decimals`),
      0,
    )
    .option(
      '--tolls <hkd>',
      'tolls',
      createNumberParser(parseTollsHkd, `0 to ${MAX_TOLLS_HKD}, with up to 1 decimal`),
      0,
    )
    .option(
      '--at <date>',
      "use the table in force then (default: the file's latest)",
      parseTimeArgument,
    )
    .action(printQuote);
}
