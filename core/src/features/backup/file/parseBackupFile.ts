import type {OnProgress} from '../../../data/db/LocalDatabase';
import {createYielder} from '../../../data/scheduling';
import type {IncomingFile} from '../../../documents/files';
import {LIMITS} from '../../../domain/records/limits';
import {BackupRefusal} from './BackupRefusal';
import {BACKUP_FORMAT, SMALL_FILE_BYTES} from './format';
import {JsonOutline, type ByteRange} from './JsonOutline';
import {piecesOf, type Piece} from './pieces';

// Hermes and browsers have it; React Native's types do not name it.
declare const TextDecoder: new (
  encoding: string,
  options: {fatal: boolean},
) => {decode(bytes: Uint8Array, options: {stream: boolean}): string};

const HEADER_BYTES = 200;
const BYTES_PER_READ = 128 * 1024;
const BYTE_ORDER_MARK = '\xEF\xBB\xBF';

export interface ParsedFile {
  json: unknown;
  /** The only way to the items of a list in `json`, since those of a large file stay on disk. */
  itemsOf(list: unknown[]): Piece<unknown>[];
}

/** Each step refuses the file with its own cause. */
class BackupParser {
  constructor(
    private readonly file: IncomingFile,
    private readonly header: string,
  ) {}

  async whole(): Promise<ParsedFile> {
    const text = await this.textIn({start: 0, end: this.file.size});
    return {json: this.parse(text), itemsOf: piecesOf};
  }

  async inPieces(onProgress?: OnProgress): Promise<ParsedFile> {
    return {
      json: await this.outline(onProgress),
      itemsOf: list =>
        (list as ByteRange[]).map(
          range => async () =>
            this.parse(`[${await this.textIn(range)}]`) as unknown[],
        ),
    };
  }

  private async outline(onProgress?: OnProgress): Promise<unknown> {
    const {size} = this.file;
    const firstByte = this.header.startsWith(BYTE_ORDER_MARK)
      ? BYTE_ORDER_MARK.length
      : 0;
    const outline = new JsonOutline(firstByte);
    const checkEncoding = this.newDecoder();
    const yieldIfSlow = createYielder();
    for (let start = firstByte; start < size; start += BYTES_PER_READ) {
      const end = Math.min(start + BYTES_PER_READ, size);
      const bytes = await bytesIn(this.file, {start, end});
      checkEncoding(bytes);
      this.orRefuse('damaged', () => outline.write(bytes));
      onProgress?.(end, size);
      await yieldIfSlow();
    }
    return this.orRefuse('damaged', () => outline.end());
  }

  private async textIn(range: ByteRange): Promise<string> {
    const decode = this.newDecoder();
    return decode(await bytesIn(this.file, range));
  }

  private newDecoder(): (bytes: Uint8Array) => string {
    const decoder = new TextDecoder('utf-8', {fatal: true});
    // With `stream`, bytes that end inside a letter still count as UTF-8.
    return bytes =>
      this.orRefuse('encoding', () => decoder.decode(bytes, {stream: true}));
  }

  private parse(text: string): unknown {
    return this.orRefuse('damaged', (): unknown => JSON.parse(text));
  }

  /** Tells a damaged backup from a file that is not a backup at all. */
  private orRefuse<T>(harm: 'encoding' | 'damaged', step: () => T): T {
    try {
      return step();
    } catch {
      throw new BackupRefusal({
        cause: this.header.includes(BACKUP_FORMAT) ? harm : 'foreign',
      });
    }
  }
}

async function bytesIn(
  file: IncomingFile,
  {start, end}: ByteRange,
): Promise<Uint8Array> {
  try {
    return await file.read(start, end);
  } catch {
    // It has been moved or changed since it was picked.
    throw new BackupRefusal({cause: 'unreadable'});
  }
}

/** A character for each of the first bytes. Without the zeros, UTF-16 can be searched too. */
async function headerOf(file: IncomingFile): Promise<string> {
  const end = Math.min(HEADER_BYTES, file.size);
  const bytes = await bytesIn(file, {start: 0, end});
  return String.fromCharCode(...bytes.filter(byte => byte !== 0));
}

export async function parseBackupFile(
  file: IncomingFile,
  onProgress?: OnProgress,
): Promise<ParsedFile> {
  if (file.size > LIMITS.backupBytes)
    throw new BackupRefusal({cause: 'tooLarge'});
  if (file.size === 0) throw new BackupRefusal({cause: 'empty'});
  const parser = new BackupParser(file, await headerOf(file));
  return file.size <= SMALL_FILE_BYTES
    ? parser.whole()
    : parser.inPieces(onProgress);
}
