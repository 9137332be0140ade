import {
  paymentCode,
  type PaymentRequest,
} from '../../domain/howToPay/paymentCode';
import type {PrintContext} from '../print/printable';
import {drawQrCode, type QrDrawing} from './drawQrCode';

export interface ScanToPay extends QrDrawing {
  /** Names the amount, and the kind of app that reads the code. */
  caption: string;
}

/** A payment code that is ready to draw, or null where there is none. */
export function scanToPay(
  request: PaymentRequest,
  {settings, t, format}: Omit<PrintContext, 'today'>,
): ScanToPay | null {
  const code = paymentCode(settings, request);
  return (
    code && {
      ...drawQrCode(code.content),
      caption: t(`howToPay.scan.${code.standard}`, {
        amount: format.money(request.amount),
      }),
    }
  );
}
