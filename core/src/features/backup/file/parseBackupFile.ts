import {LIMITS} from '../../../domain/records/limits';
import {BackupRefusal} from './BackupRefusal';
import {BACKUP_FORMAT} from './format';

// Hermes and browsers have it; React Native's types do not name it.
declare const TextDecoder: new (
  encoding: string,
  options: {fatal: boolean},
) => {decode(bytes: Uint8Array, options: {stream: boolean}): string};

const HEADER_BYTES = 200;

/** Tells a damaged backup from a file that is not a backup at all. */
function refusalOf(
  bytes: Uint8Array,
  harm: 'encoding' | 'damaged',
): BackupRefusal {
  const header = String.fromCharCode(
    ...bytes.subarray(0, HEADER_BYTES).filter(byte => byte !== 0),
  );
  return new BackupRefusal({
    cause: header.includes(BACKUP_FORMAT) ? harm : 'foreign',
  });
}

function decode(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut off inside a letter still counts as UTF-8.
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes, {
      stream: true,
    });
  } catch {
    throw refusalOf(bytes, 'encoding');
  }
}

export function parseBackupFile(bytes: Uint8Array): unknown {
  if (bytes.length > LIMITS.backupBytes)
    throw new BackupRefusal({cause: 'tooLarge'});
  if (bytes.length === 0) throw new BackupRefusal({cause: 'empty'});
  const text = decode(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw refusalOf(bytes, 'damaged');
  }
}
