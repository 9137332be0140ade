import {aJob} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import type {Job} from '../../domain/records/records';
import type {TableField} from '../../domain/tables/tableField';
import {exportTable} from './exportTable';

const fields: TableField<Job>[] = [
  {id: 'work', title: 'Work', type: 'text', value: job => job.description},
  {id: 'due', title: 'Due', type: 'day', value: job => job.dueDate},
  {id: 'sum', title: 'Sum', type: 'money', value: job => job.amount},
];

it("writes days and amounts as the language's Excel reads them", () => {
  const rows = [
    aJob({description: 'Kombi', dueDate: '2027-03-01', amount: 125_050}),
  ];

  expect(exportTable(['İşler'], {fields, rows}, 'tr').text).toBe(
    '\ufeffWork;Due;Sum\r\nKombi;2027-03-01;1250,50\r\n',
  );
});

it('keeps a formula as text', () => {
  const rows = [aJob({description: '=1+1', dueDate: null, amount: 100})];

  expect(exportTable(['Jobs'], {fields, rows}, 'en').text).toContain(
    "\n'=1+1,,1.00",
  );
});
