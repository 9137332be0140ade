import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {saveJob} from '../../data/actions/ledger/entries';
import {useJobForm} from './useJobForm';
import {useJobLines} from './useJobLines';

const LABOUR = {description: 'Labour', quantity: 250, price: 4000};
const VALVE = {description: 'Valve', quantity: 100, price: 1500};

let phone, customerId, editor;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  goOffline(phone);
  customerId = await enterCustomer(phone);
});

async function openForm(jobId?) {
  editor = await renderHook(phone, () => {
    const job = useJobForm({customerId, jobId});
    return {...job, ...useJobLines(job)};
  });
  await type('description', 'Boiler');
}

const type = (name, text) =>
  act(async () =>
    editor.current.form.setValue(name, text, {shouldDirty: true}),
  );

async function addLine(line) {
  const index = editor.current.rows.length;
  await act(async () => editor.current.add());
  for (const [name, text] of Object.entries(line))
    await type(`lines.${index}.${name}`, text);
}

async function save() {
  await act(() => editor.current.submit());
  return phone.shown.records.jobs.get(editor.current.jobId);
}

const enterItemised = (fields = {}) =>
  enterJob(phone, {
    customerId,
    amount: 11_500,
    lines: [LABOUR, VALVE],
    ...fields,
  });

describe("a job's amount", () => {
  it('is what its lines add up to', async () => {
    await openForm();

    await addLine({description: 'Labour', quantity: '2.5', price: '40'});
    await addLine({description: 'Valve', price: '15'});

    expect(await save()).toMatchObject({
      amount: 11_500,
      lines: [LABOUR, VALVE],
    });
  });

  it('rounds each line by itself', async () => {
    await openForm();

    await addLine({description: 'Pipe', quantity: '0.5', price: '0.05'});
    await addLine({description: 'Wire', quantity: '0.5', price: '0.05'});

    expect((await save()).amount).toBe(6);
  });

  it('falls when a line is removed', async () => {
    await openForm(await enterItemised());

    await act(async () => editor.current.rows[0].remove());

    expect(await save()).toMatchObject({amount: 1500, lines: [VALVE]});
  });

  it('stays when the last line is removed', async () => {
    await openForm(await enterItemised({amount: 1500, lines: [VALVE]}));

    await act(async () => editor.current.rows[0].remove());

    expect(await save()).toMatchObject({amount: 1500, lines: []});
  });

  it('stays as the user typed it', async () => {
    await openForm();
    await type('amount', '100');

    await addLine({description: 'Valve', price: '15'});

    expect((await save()).amount).toBe(10_000);
  });

  it("becomes the lines' total on request", async () => {
    await openForm(await enterItemised({amount: 11_000}));

    await act(async () => editor.current.difference.settle());

    expect((await save()).amount).toBe(11_500);
  });
});

it.each(['0', '', 'two', '1000000'])(
  'refuses "%s" as a quantity',
  async quantity => {
    await openForm();
    await addLine({description: 'Valve', price: '15', quantity});

    await save();

    expect(
      editor.current.form.getFieldState('lines.0.quantity').error.message,
    ).toBe('Enter 0.01 to 999,999.99.');
  },
);

it('leaves out a line that was never filled in', async () => {
  await openForm();
  await type('amount', '100');

  await addLine({});

  expect(await save()).toMatchObject({amount: 10_000, lines: []});
});

describe('suggestions', () => {
  it('fill in an earlier line at its latest price', async () => {
    await enterItemised({date: '2020-01-01', lines: [{...VALVE, price: 900}]});
    await enterItemised({date: '2021-01-01'});
    await openForm();
    await addLine({description: 'val'});

    await act(async () => editor.current.rows[0].suggestions[0].choose());

    expect(await save()).toMatchObject({amount: 1500, lines: [VALVE]});
  });

  it("bring an earlier job's lines along with its amount", async () => {
    await enterItemised({amount: 11_000});
    await openForm();

    await act(async () => editor.current.suggestions.recent[0].choose());

    expect(await save()).toMatchObject({
      amount: 11_000,
      lines: [LABOUR, VALVE],
    });
  });
});

describe('lines that change elsewhere while the form is open', () => {
  const changeElsewhere = jobId =>
    act(() =>
      saveJob(phone.account.db, jobId, {
        ...phone.shown.records.jobs.get(jobId),
        amount: 1400,
        lines: [VALVE],
      }),
    );

  it('show in the form', async () => {
    const jobId = await enterItemised();
    await openForm(jobId);

    await changeElsewhere(jobId);

    expect(await save()).toMatchObject({amount: 1400, lines: [VALVE]});
  });

  it("are not mixed with the user's own", async () => {
    const jobId = await enterItemised();
    await openForm(jobId);
    await type('lines.0.quantity', '1');

    await changeElsewhere(jobId);

    expect(await save()).toMatchObject({
      amount: 5500,
      lines: [{...LABOUR, quantity: 100}, VALVE],
    });
  });
});
