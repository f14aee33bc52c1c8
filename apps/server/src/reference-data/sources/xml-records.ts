import { XMLParser } from 'fast-xml-parser';

/** Returns the elements at `elementPath`, such as `SectionList.Sections.Section`, with text values. */
export function parseXmlRecords(text: string, elementPath: string): unknown[] {
  const parser = new XMLParser({ parseTagValue: false, removeNSPrefix: true });
  const records = elementPath
    .split('.')
    .reduce<unknown[]>(
      (parents, name) =>
        parents.flatMap((parent): unknown => Reflect.get(Object(parent), name) ?? []),
      [parser.parse(text.trim(), true)],
    );
  if (records.length === 0) throw new Error(`has no ${elementPath} element`);
  return records;
}
