import * as v from 'valibot';

import {lineAmount} from '../../domain/ledger/jobLines';
import type {Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import type {JobLine} from '../../domain/records/records';
import type {Formatter} from '../../i18n/format';
import type {Inputs} from '../Inputs';

/** One of a job's lines, as it is typed. */
export type LineValues = Record<keyof JobLine, string>;

function lineSchema(
  input: Inputs,
  format: Formatter,
): v.GenericSchema<LineValues, JobLine> {
  const max = format.amount(LIMITS.amount);
  return v.pipe(
    v.object({
      description: input.text(LIMITS.jobDescription),
      quantity: input.quantity(),
      price: input.amountOrZero(),
    }),
    v.forward(
      v.check(
        line => lineAmount(line) <= LIMITS.amount,
        input.t('validation.amount.tooLarge', {max}),
      ),
      ['price'],
    ),
  );
}

function isBlank({description, price}: LineValues): boolean {
  return `${description}${price}`.trim() === '';
}

/** A line that was added and never filled in is left out. */
export function linesSchema(
  input: Inputs,
  format: Formatter,
): v.GenericSchema<LineValues[], JobLine[]> {
  const filled = lineSchema(input, format);
  const blank = v.pipe(
    v.custom<LineValues>(() => true),
    v.transform(() => null),
  );
  return v.pipe(
    v.array(v.lazy(line => (isBlank(line as LineValues) ? blank : filled))),
    v.transform(lines => lines.filter(line => line !== null)),
  );
}

export function valuesOfLines(
  lines: readonly JobLine[],
  format: Formatter,
): LineValues[] {
  return lines.map(({description, quantity, price}) => ({
    description,
    quantity: format.quantity(quantity),
    price: format.amount(price),
  }));
}

/** A line whose figures cannot be read yet counts as nothing. */
export function typedTotal(
  lines: readonly LineValues[],
  format: Formatter,
): Money {
  let total = 0;
  for (const line of lines) {
    const quantity = format.parseAmount(line.quantity);
    const price = format.parseAmount(line.price);
    if (quantity.ok && price.ok)
      total += lineAmount({quantity: quantity.amount, price: price.amount});
  }
  return total;
}
