import {expect, it} from 'vitest';

import {amountToPay} from './amountToPay';

const job = {source: 'job', dueDate: '2027-06-01', amount: 700};
const march = {source: 'installment', dueDate: '2027-03-01', amount: 100};
const april = {source: 'installment', dueDate: '2027-04-01', amount: 101};

it('asks for a job in full, also before its due date', () => {
  expect(amountToPay({dues: [job]}, '2027-03-01')).toBe(700);
});

it('leaves out the installments that are not due yet', () => {
  expect(amountToPay({dues: [march, april, job]}, '2027-03-01')).toBe(800);
});

it('asks for the next installment when nothing else is due', () => {
  expect(amountToPay({dues: [march, april]}, '2027-02-01')).toBe(100);
});

it('asks for nothing without a debt', () => {
  expect(amountToPay({dues: []}, '2027-02-01')).toBe(0);
});
