import type {StatusTone} from '@ustapad/core/theme/tones';

export type Tone = StatusTone;

export const TEXT_TONES: Record<Tone, string> = {
  muted: 'text-muted',
  brand: 'text-brand',
  owed: 'text-owed',
  paid: 'text-paid',
  overdue: 'text-overdue',
};

export const TINTED_TONES: Record<Tone, string> = {
  muted: 'bg-shade text-muted',
  brand: 'bg-brand-tint text-brand',
  owed: 'bg-owed-tint text-owed',
  paid: 'bg-paid-tint text-paid',
  overdue: 'bg-overdue-tint text-overdue',
};
