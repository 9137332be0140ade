import {copyStoredBook} from '../../data/diagnostics/copyStoredBook';
import {useClient} from '../useSession';

type MakeFile = () => Promise<{name: string; mimeType: string; text: string}>;

interface Diagnostics {
  recordCrash(error: unknown): void;
  /** For an action that runs outside React Query, whose mutations are recorded already. */
  recordFailure(error: unknown): void;
  makeLogFile: MakeFile;
  makeStoredBookFile: MakeFile;
}

/** Works with no account open. */
export function useDiagnostics(): Diagnostics {
  const {errorLog, platform} = useClient();
  return {
    recordCrash: error => void errorLog.record('screen', error),
    recordFailure: error => void errorLog.record('action', error),
    makeLogFile: async () => ({
      name: 'ustapad-error-log.txt',
      mimeType: 'text/plain',
      text: await errorLog.toText(),
    }),
    makeStoredBookFile: async () => ({
      name: 'ustapad-stored-book.json',
      mimeType: 'application/json',
      text: await copyStoredBook(platform),
    }),
  };
}
