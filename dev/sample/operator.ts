import type {Operator} from '@ustapad/core/documents/legal/wording';

export const SAMPLE_OPERATOR: Operator = {
  name: 'Example Ltd',
  email: 'support@example.com',
  backupDays: 30,
};
