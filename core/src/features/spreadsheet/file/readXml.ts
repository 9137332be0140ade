// @ts-expect-error saxen ships no types, so `XmlParser` has the ones that we use.
import {Parser} from 'saxen';

import {createYielder} from '../../../data/scheduling';

export type Attributes = Partial<Record<string, string>>;
type Decode = (text: string) => string;

interface XmlParser {
  on(
    event: 'openTag',
    handle: (
      name: string,
      attributes: () => Attributes,
      decode: Decode,
    ) => void,
  ): void;
  on(event: 'text', handle: (text: string, decode: Decode) => void): void;
  on(event: 'closeTag' | 'cdata', handle: (value: string) => void): void;
  write(xml: string): void;
  end(): void;
}

/** Elements are named without their namespace prefix. */
interface XmlVisitor {
  open?(name: string, attributes: () => Attributes, decode: Decode): void;
  /** `text` is what came since the last opening tag. */
  close?(name: string, text: string): void;
}

const STEP_LENGTH = 16 * 1024;

/** Visits each element without holding up the screen. It throws on broken XML. */
export async function readXml(xml: string, visitor: XmlVisitor): Promise<void> {
  const parser = new Parser() as XmlParser;
  let text = '';
  parser.on('openTag', (name, attributes, decode) => {
    text = '';
    visitor.open?.(localName(name), attributes, decode);
  });
  parser.on('text', (piece, decode) => (text += decode(piece)));
  parser.on('cdata', piece => (text += piece));
  parser.on('closeTag', name => visitor.close?.(localName(name), text));

  const yieldIfSlow = createYielder();
  for (let start = 0; start < xml.length; start += STEP_LENGTH) {
    parser.write(xml.slice(start, start + STEP_LENGTH));
    await yieldIfSlow();
  }
  if (xml !== '') parser.end();
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
