import type {Language} from '../domain/records/records';

/** `GET /operator` */
export interface OperatorReply {
  /** Null if whoever runs the server has given none. */
  email: string | null;
}

export const LEGAL_PAGES = ['privacy', 'deletion'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

/** Store listings point at these, so they must not change. */
export const LEGAL_PATHS: Record<LegalPage, string> = {
  privacy: '/privacy',
  deletion: '/delete-account',
};

export function legalPath(page: LegalPage, language: Language): string {
  return `${LEGAL_PATHS[page]}?lang=${language}`;
}
