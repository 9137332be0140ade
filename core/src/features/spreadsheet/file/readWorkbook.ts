import type {Sheet} from '../sheet';
import {readFormats} from './cellFormats';
import {readSharedStrings, readWorksheet} from './readWorksheet';
import {readXml, type Attributes} from './readXml';
import {unpackWorkbook} from './unpackWorkbook';
import {UnreadableFile} from './UnreadableFile';

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await sheetsOf(await unpackWorkbook(bytes));
  } catch (error) {
    throw error instanceof UnreadableFile
      ? error
      : new UnreadableFile('damaged');
  }
}

async function sheetsOf(parts: ReadonlyMap<string, string>): Promise<Sheet[]> {
  if (!Array.from(parts.keys()).some(path => path.startsWith('xl/')))
    throw new UnreadableFile('otherArchive');

  function partAt(target = ''): string {
    const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
    const xml = parts.get(path.toLowerCase());
    if (xml === undefined) throw new UnreadableFile('damaged');
    return xml.trim();
  }

  const links = await readLinks(partAt('_rels/workbook.xml.rels'));
  function partOfType(type: string): string {
    const link = links.find(({Type}) => Type?.endsWith(type));
    return link ? partAt(link.Target) : '';
  }

  const {tabs, countsFrom1904} = await readTabs(partAt('workbook.xml'));
  const strings = await readSharedStrings(partOfType('/sharedStrings'));
  const formats = await readFormats(partOfType('/styles'), countsFrom1904);
  const sheets: Sheet[] = [];
  for (const {name, id} of tabs) {
    const link = links.find(({Id}) => Id === id);
    if (!link?.Type?.endsWith('/worksheet')) continue;
    sheets.push({
      name,
      rows: await readWorksheet(partAt(link.Target), strings, formats),
    });
  }
  return sheets;
}

async function readLinks(xml: string): Promise<Attributes[]> {
  const links: Attributes[] = [];
  await readXml(xml, {
    open(element, attributes) {
      if (element === 'Relationship') links.push(attributes());
    },
  });
  return links;
}

interface Tabs {
  tabs: {name: string; id?: string}[];
  /** Workbooks from old Macs count their days from 1904. */
  countsFrom1904: boolean;
}

async function readTabs(xml: string): Promise<Tabs> {
  const found: Tabs = {tabs: [], countsFrom1904: false};
  await readXml(xml, {
    open(element, attributes, decode) {
      const {name = '', date1904, ...others} = attributes();
      if (date1904 === '1' || date1904 === 'true') found.countsFrom1904 = true;
      if (element !== 'sheet') return;
      const id = Object.entries(others).find(([key]) => key.endsWith(':id'));
      found.tabs.push({name: decode(name), id: id?.[1]});
    },
  });
  return found;
}
