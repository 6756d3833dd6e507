import { z } from 'zod';

import type { InfoItemOf } from '@/core/contract/info';
import type { Coordinates } from '@/core/geo';

import { ImportError, parseShape } from '../../info/importError';
import type { InfoDraft } from '../../info/items';
import type { FeedFormat } from '../feedFormat';
import { findDates, getEndOfDate, getStartOfDate } from '../parsing/dates';
import { parseJsonFile, type InputFile } from '../parsing/inputFile';
import { parseOpeningHours } from '../parsing/openingHours';
import { createFeaturesSchema, toPosition } from '../parsing/positions';
import {
  feedTextSchema,
  requiredTextSchema,
  toBilingual,
  toOptionalBilingual,
} from '../parsing/text';
import { parseXmlFile, repeatElement } from '../parsing/xml';

/** The suffixes of the English, Traditional and Simplified editions' element names. */
const EDITIONS = ['e', 'c', 's'] as const;

const OUT_OF_SERVICE = /[暫暂]停|[關关封][閉闭]|suspen|clos(ed|ure)/i;

/** One toilet in one language. */
interface ToiletEntry {
  id: string;
  edition: (typeof EDITIONS)[number];
  position: Coordinates | undefined;
  name?: string;
  address?: string;
  district?: string;
  hours?: string;
  remarks?: string;
  closure?: InfoItemOf<'toilet'>['closure'];
}

const xmlSchema = z.object({
  generation_date: feedTextSchema,
  districtID_CODE: z
    .object({ CODE: repeatElement(z.object({ '@ID': z.string(), '#text': feedTextSchema })) })
    .optional(),
  fehd_service_locations: z.object(
    {
      map: repeatElement(
        z
          .object({ mapID: requiredTextSchema, map_type: requiredTextSchema })
          .catchall(feedTextSchema),
      ),
    },
    'no locations',
  ),
});

const geoJsonSchema = createFeaturesSchema(
  z.object({
    ID: requiredTextSchema.or(z.number().transform(String)),
    Type: requiredTextSchema,
    'Facility Name': feedTextSchema,
    Address: feedTextSchema,
    District: feedTextSchema,
    'Opening Hours': feedTextSchema,
    設施名稱: feedTextSchema,
    地址: feedTextSchema,
    地區: feedTextSchema,
    開放時間: feedTextSchema,
  }),
);

/** A suspension that is still listed after its last day has overrun, so its end is unknown. */
function parseClosure(remarks: string, fileDate: string): ToiletEntry['closure'] {
  if (!OUT_OF_SERVICE.test(remarks)) return null;
  const [first, second] = findDates(remarks);
  const isOnlyEnd = first && /(至|until|till|to) ?$/i.test(remarks.slice(0, first.index));
  const [start, end] = isOnlyEnd ? [undefined, first] : [first, second];
  return {
    from: start ? getStartOfDate(start.date) : null,
    to: end && end.date >= fileDate ? getEndOfDate(end.date) : null,
  };
}

function readXmlEntries(file: InputFile): ToiletEntry[] {
  const data = parseShape(xmlSchema, parseXmlFile(file, ['DATA']).content, file.name);
  const districts = new Map(data.districtID_CODE?.CODE.map((code) => [code['@ID'], code['#text']]));
  return data.fehd_service_locations.map.flatMap((row, index) => {
    if (row.map_type !== 'toilet') return [];
    const edition = EDITIONS.find((suffix) => `name_${suffix}` in row);
    if (!edition) throw new ImportError(`${file.name}, map, row ${index + 1}: missing name`);
    const [lat, lng] = (row.map_coordinate ?? '').split(',');
    const remarks = row[`remarks_${edition}`] ?? '';
    return {
      id: row.mapID,
      edition,
      position: toPosition(lat, lng),
      name: row[`name_${edition}`],
      address: row[`address_${edition}`],
      district: districts.get(row.districtID ?? ''),
      hours: row[`openHr_${edition}`],
      remarks,
      closure: parseClosure(remarks, data.generation_date),
    };
  });
}

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/\b(?!and\b)[a-z]/g, (letter) => letter.toUpperCase());
}

function readGeoJsonEntries(file: InputFile): ToiletEntry[] {
  return parseJsonFile(file, geoJsonSchema)
    .filter(({ properties }) => properties.Type.toUpperCase() === 'PUBLIC TOILETS')
    .flatMap(({ position, properties }): ToiletEntry[] => [
      {
        id: properties.ID,
        edition: 'e',
        position,
        name: properties['Facility Name'],
        address: properties.Address,
        district: toTitleCase(properties.District),
        hours: properties['Opening Hours'],
      },
      {
        id: properties.ID,
        edition: 'c',
        position,
        name: properties.設施名稱,
        address: properties.地址,
        district: properties.地區,
        hours: properties.開放時間,
      },
    ]);
}

function mergeEditions(id: string, entries: ToiletEntry[]): InfoDraft {
  const [en, traditional, simplified] = EDITIONS.map((edition) =>
    entries.findLast((entry) => entry.edition === edition),
  );
  const zh = traditional ?? simplified;
  return {
    kind: 'toilet',
    id,
    title: toBilingual(zh?.name, en?.name),
    body: toBilingual(zh?.address, en?.address),
    district: toOptionalBilingual(zh?.district, en?.district),
    hours: parseOpeningHours(en?.hours ?? '') ?? parseOpeningHours(zh?.hours ?? ''),
    closure: traditional?.closure ?? simplified?.closure ?? en?.closure,
    remarks: toOptionalBilingual(traditional?.remarks ?? simplified?.remarks, en?.remarks),
    ...(zh?.position ?? en?.position),
  };
}

export const fehdToilets: FeedFormat = {
  name: 'fehd-toilets',
  description: 'public toilets: the XML in one or more languages, or the GeoJSON',
  kind: 'toilet',
  publisher: { zh: '食物環境衞生署', en: 'Food and Environmental Hygiene Department' },
  cadence: 'daily',
  parse(files) {
    const entries = files.flatMap((file) =>
      file.text.trimStart().startsWith('<') ? readXmlEntries(file) : readGeoJsonEntries(file),
    );
    return [...Map.groupBy(entries, (entry) => entry.id)].map(([id, editions]) =>
      mergeEditions(id, editions),
    );
  },
};
