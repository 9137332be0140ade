import {BALANCE_TONES} from '@ustapad/core/theme/tones';

/** A debt that is not late has no colour, so that the red ones stand out in a list. */
export const AMOUNT_TONES = {...BALANCE_TONES, owes: 'ink'} as const;
