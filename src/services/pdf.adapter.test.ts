import {printer} from '@ustapad/dev/phone/fakes/htmlToPdf';
import {shareSheet} from '@ustapad/dev/phone/fakes/share';
import {Platform} from 'react-native';

import {createPdf} from './pdf.adapter';
import {createShareFolder} from './shareFolder.adapter';

jest.mock('react-native-fs', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/fs'),
);
jest.mock('react-native-html-to-pdf', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/htmlToPdf'),
);
jest.mock('react-native-share', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/share'),
);

const receipt = {name: 'receipt-12.pdf', html: '<p>Paid</p>'};
const pdf = createPdf(createShareFolder());

beforeEach(() => {
  Object.assign(printer, {hangs: false, printed: []});
  Object.assign(shareSheet, {hasAppleMail: true, shared: []});
});

afterEach(() => jest.useRealTimers());

it('prints on white A4', async () => {
  await pdf.share(receipt);

  expect(printer.printed).toMatchObject([
    {html: receipt.html, width: 595, height: 842, bgColor: '#FFFFFF'},
  ]);
});

it("shares the PDF under the document's name", async () => {
  await pdf.share(receipt);

  expect(shareSheet.shared).toMatchObject([
    {name: 'receipt-12.pdf', type: 'application/pdf'},
  ]);
});

describe('by email', () => {
  const cover = {to: 'oya@example.com', subject: 'Receipt', text: 'Attached.'};

  afterEach(() => jest.restoreAllMocks());

  it.each(['android', 'ios'] as const)(
    'has its recipient, subject and covering line on %s',
    async system => {
      jest.replaceProperty(Platform, 'OS', system);

      await pdf.email({...receipt, cover});

      expect(shareSheet.shared).toMatchObject([
        {
          name: 'receipt-12.pdf',
          email: 'oya@example.com',
          subject: 'Receipt',
          message: 'Attached.',
        },
      ]);
    },
  );

  it('offers other apps when Apple’s Mail has no account', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    shareSheet.hasAppleMail = false;

    await pdf.email({...receipt, cover});

    expect(shareSheet.shared).toMatchObject([
      {name: 'receipt-12.pdf', subject: 'Receipt'},
    ]);
  });
});

it('prints two documents one after the other', async () => {
  await Promise.all([pdf.share(receipt), pdf.share(receipt)]);

  expect(printer.printed).toHaveLength(2);
});

it('gives up when printing never answers', async () => {
  jest.useFakeTimers();
  printer.hangs = true;

  await Promise.all([
    expect(pdf.share(receipt)).rejects.toThrow('No answer'),
    jest.runAllTimersAsync(),
  ]);
});
