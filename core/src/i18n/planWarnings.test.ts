import {Notebook} from '@ustapad/dev/builders/Notebook';
import {TODAY} from '@ustapad/dev/builders/records';
import {beforeEach, describe, expect, it} from 'vitest';

import {formatterFor} from './format';
import {translatorFor} from './i18n';
import {jobDeletionWarning} from './planWarnings';

describe('deleting a job of 300', () => {
  let notebook, job;
  beforeEach(() => {
    notebook = new Notebook();
    job = notebook.job(30_000, TODAY);
  });
  const warning = () =>
    jobDeletionWarning(
      notebook,
      job.id,
      TODAY,
      translatorFor('en'),
      formatterFor({language: 'en', country: 'AU', currency: '$'}),
    );

  it('says nothing about a plan for another job', () => {
    notebook.plan([notebook.job(20_000, TODAY)], 2, 10_000, TODAY);

    expect(warning()).toBeNull();
  });

  it('says what is left on a plan that it shared', () => {
    notebook.plan([job, notebook.job(20_000, TODAY)], 5, 10_000, TODAY);

    expect(warning()).toBe('Its plan goes on, with $200.00 left.');
  });

  it('says that a plan which names no jobs stays', () => {
    notebook.plan([], 3, 10_000, TODAY);

    expect(warning()).toContain('until you cancel it');
  });
});
