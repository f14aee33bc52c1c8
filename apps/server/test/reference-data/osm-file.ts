/** Writes the OpenStreetMap PBF format. */
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export interface OsmNode {
  id: number;
  lon: number;
  lat: number;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: Record<string, string>;
}

function encodeMessage(writeFields: (writer: PbfWriter) => void) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeFileBlock(type: string, content: Uint8Array) {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

const toDeltas = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

export function encodeOsmFile(nodes: OsmNode[], ways: OsmWay[]) {
  const strings = ['', ...new Set(ways.flatMap((way) => Object.entries(way.tags).flat()))];
  const stringIndexes = new Map(strings.map((text, index) => [text, index]));
  const getIndexes = (texts: string[]) => texts.map((text) => stringIndexes.get(text)!);
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
    writer.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    writer.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
  });
  const encodeWay = ({ id, refs, tags }: OsmWay) =>
    encodeMessage((writer) => {
      writer.writeVarintField(1, id);
      writer.writePackedVarint(2, getIndexes(Object.keys(tags)));
      writer.writePackedVarint(3, getIndexes(Object.values(tags)));
      writer.writePackedSVarint(8, toDeltas(refs));
    });
  const encodeList = (field: number, items: Uint8Array[]) =>
    encodeMessage((writer) => items.forEach((item) => writer.writeBytesField(field, item)));
  const block = encodeMessage((writer) => {
    writer.writeBytesField(
      1,
      encodeList(
        1,
        strings.map((text) => Buffer.from(text)),
      ),
    );
    writer.writeBytesField(2, encodeList(2, [denseNodes]));
    writer.writeBytesField(2, encodeList(3, ways.map(encodeWay)));
  });
  const header = encodeList(4, [Buffer.from('OsmSchema-V0.6'), Buffer.from('DenseNodes')]);
  return Buffer.concat([encodeFileBlock('OSMHeader', header), encodeFileBlock('OSMData', block)]);
}
