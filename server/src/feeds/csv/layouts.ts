import { z } from 'zod';

import { TRAFFIC_STATUSES, type InfoKind } from '@/core/contract/info';

import {
  booleanCell,
  createChoiceCell,
  createNumberCell,
  dateCell,
  hoursCell,
  monthCell,
  taxiTypesCell,
} from './cells';
import { eventLayout } from './eventLayout';
import { flightLayout } from './flightLayout';
import { commonColumns, defineLayout, labelCell, type CsvLayout } from './layout';
import { tunnelLayout } from './tunnelLayout';

export const CSV_LAYOUTS: Record<InfoKind, CsvLayout> = {
  traffic: defineLayout(
    commonColumns.extend({
      status: createChoiceCell(TRAFFIC_STATUSES).optional(),
      closure: createChoiceCell(['full', 'partial']).optional(),
      isMajorRoad: booleanCell.optional(),
    }),
    (row) => ({ ...row, kind: 'traffic' }),
  ),
  flight: flightLayout,
  toilet: defineLayout(commonColumns.extend({ hours: hoursCell.optional() }), (row) => ({
    ...row,
    kind: 'toilet',
  })),
  stand: defineLayout(
    commonColumns.extend({
      taxiTypes: taxiTypesCell.optional(),
      isCrossHarbour: booleanCell.optional(),
      hours: hoursCell.optional(),
    }),
    (row) => ({ ...row, kind: 'stand' }),
  ),
  tunnel: tunnelLayout,
  lpg: defineLayout(
    commonColumns.omit({ value: true }).extend({
      priceHkd: createNumberCell({ decimalPlaces: 2, max: 100 }).pipe(z.number().positive()),
      priceMonth: monthCell.optional(),
      brand: labelCell,
    }),
    (row) => ({ ...row, kind: 'lpg', value: row.priceHkd.toFixed(2) }),
  ),
  border: defineLayout(
    commonColumns.extend({
      code: labelCell,
      hours: hoursCell.optional(),
      taxiTypes: taxiTypesCell.optional(),
    }),
    (row) => ({ ...row, kind: 'border', type: 'crossing', code: row.code?.toUpperCase() }),
  ),
  event: eventLayout,
  fleet: defineLayout(
    commonColumns.extend({
      operator: labelCell,
      fleetType: createChoiceCell(['urban', 'mixed']).optional(),
      plannedTaxiCount: createNumberCell({ decimalPlaces: 0, max: 100_000 }).optional(),
      phone: labelCell,
    }),
    (row) => ({ ...row, kind: 'fleet' }),
  ),
  holiday: defineLayout(commonColumns.extend({ date: dateCell }), (row) => ({
    ...row,
    kind: 'holiday',
  })),
};
