// The package's index uses `export * as`, which React Native's Babel preset does not compile.
import Tokenizer from '@streamparser/json/tokenizer.js';
import TokenParser from '@streamparser/json/tokenparser.js';
import type {ParsedTokenInfo} from '@streamparser/json/utils/types/parsedTokenInfo.js';
import TokenType from '@streamparser/json/utils/types/tokenType.js';

const {LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET, COMMA} = TokenType;

/** Inside the outermost object, and inside one of its values. */
const LIST_DEPTH = 2;
const RANGE_BYTES = 100_000;

/** The bytes of some whole items of a list, with the commas between them. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Reads a JSON object of any size, and keeps only its outline: each list in it
 * holds the `ByteRange`s of its items in their place, and each object is empty.
 * Both methods throw on bad JSON. Whoever parses a range checks its grammar.
 */
export class JsonOutline {
  // A buffer makes it a quarter quicker where there is no JIT.
  private readonly tokenizer = new Tokenizer({stringBufferSize: 64 * 1024});
  private readonly parser = new TokenParser();
  private outline: unknown;
  private depth = 0;
  private ranges: ByteRange[] = [];
  private rangeStart = 0;

  /** `firstByte` is the place in the file of the first byte that will be written. */
  constructor(private readonly firstByte: number) {
    this.tokenizer.onToken = token => this.take(token);
    this.parser.onValue = ({value, stack}) => {
      const ranges = this.ranges.splice(0);
      if (stack.length === 0) this.outline = value;
      else if (Array.isArray(value)) (value as unknown[]).push(...ranges);
    };
  }

  write(bytes: Uint8Array): void {
    this.tokenizer.write(bytes);
  }

  end(): unknown {
    this.tokenizer.end();
    if (!this.parser.isEnded) throw new SyntaxError('The JSON is cut off.');
    return this.outline;
  }

  private take(parsed: ParsedTokenInfo): void {
    const {token} = parsed;
    const place = this.firstByte + parsed.offset;
    if (this.depth === 0 && token !== LEFT_BRACE)
      throw new SyntaxError('The JSON is not one object.');

    if (token === RIGHT_BRACE || token === RIGHT_BRACKET) {
      if (this.depth === LIST_DEPTH) this.endRange(place);
      this.depth -= 1;
    }
    if (this.depth < LIST_DEPTH) this.parser.write(parsed);
    if (token === LEFT_BRACE || token === LEFT_BRACKET) {
      this.depth += 1;
      if (this.depth === LIST_DEPTH) this.rangeStart = place + 1;
    }
    const isBetweenItems = token === COMMA && this.depth === LIST_DEPTH;
    if (isBetweenItems && place - this.rangeStart > RANGE_BYTES)
      this.endRange(place);
  }

  private endRange(end: number): void {
    this.ranges.push({start: this.rangeStart, end});
    this.rangeStart = end + 1;
  }
}
