import { z } from 'zod';

import type { Bilingual } from '@/core/contract/bilingual';
import type { QueueLevel } from '@/core/contract/info';

import type { FeedFormat } from '../feedFormat';
import { parseJsonFile } from '../parsing/inputFile';

const QUEUE_CODES = new Map<string, QueueLevel>([
  ['0', 'normal'],
  ['1', 'busy'],
  ['2', 'veryBusy'],
  ['4', 'maintenance'],
  ['99', 'closed'],
]);

const CROSSING_NAMES = new Map<string, Bilingual>([
  ['HGP', { zh: '皇崗', en: 'Huanggang' }],
  ['HYW', { zh: '香園圍', en: 'Heung Yuen Wai' }],
  ['HZM', { zh: '港珠澳大橋', en: 'Hong Kong–Zhuhai–Macao Bridge' }],
  ['LMC', { zh: '落馬洲', en: 'Lok Ma Chau' }],
  ['LSC', { zh: '落馬洲支線', en: 'Lok Ma Chau Spur Line' }],
  ['LWS', { zh: '羅湖', en: 'Lo Wu' }],
  ['MKT', { zh: '文錦渡', en: 'Man Kam To' }],
  ['SBC', { zh: '深圳灣', en: 'Shenzhen Bay' }],
  ['STK', { zh: '沙頭角', en: 'Sha Tau Kok' }],
]);

const levelSchema = z
  .union([z.number(), z.string(), z.null()])
  .transform((code) => QUEUE_CODES.get(String(code)) ?? 'unknown');

const queuesSchema = z.record(
  z.string(),
  z.object({ arrQueue: levelSchema, depQueue: levelSchema }),
);

export const immdQueues: FeedFormat = {
  name: 'immd-queues',
  description: 'waiting times at land crossings: the JSON',
  kind: 'border',
  publisher: { zh: '入境事務處', en: 'Immigration Department' },
  cadence: 'live',
  parse: (files) =>
    files
      .flatMap((file) => Object.entries(parseJsonFile(file, queuesSchema)))
      .sort(([left], [right]) => left.localeCompare(right))
      .map(([code, { arrQueue, depQueue }]) => ({
        kind: 'border',
        type: 'queue',
        id: code,
        code,
        title: CROSSING_NAMES.get(code) ?? { en: code },
        arrival: arrQueue,
        departure: depQueue,
      })),
};
