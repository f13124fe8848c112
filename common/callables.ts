import {z} from 'zod';
import {diagnosticRecordSchema} from './schemas/diagnostics';
import {
  getMapTileRequestSchema,
  getMapTileResultSchema,
} from './schemas/mapTiles';
import {
  listPoisRequestSchema,
  listPoisResultSchema,
  searchPoisRequestSchema,
  searchPoisResultSchema,
} from './schemas/pois';
import {
  verifyPurchaseRequestSchema,
  verifyPurchaseResultSchema,
} from './schemas/purchases';
import {
  generateLoopsRequestSchema,
  generateLoopsResultSchema,
  pathSchema,
  snapSegmentRequestSchema,
} from './schemas/routing';

/** Every request that the app can send. Request schemas reject unknown fields. */
export const callableSchemas = {
  generateLoops: {
    request: generateLoopsRequestSchema,
    result: generateLoopsResultSchema,
  },
  snapSegment: {request: snapSegmentRequestSchema, result: pathSchema},
  searchPois: {
    request: searchPoisRequestSchema,
    result: searchPoisResultSchema,
  },
  listPois: {request: listPoisRequestSchema, result: listPoisResultSchema},
  getMapTile: {
    request: getMapTileRequestSchema,
    result: getMapTileResultSchema,
  },
  verifyPurchase: {
    request: verifyPurchaseRequestSchema,
    result: verifyPurchaseResultSchema,
  },
  reportDiagnostics: {request: diagnosticRecordSchema, result: z.null()},
};

type CallableSchemas = typeof callableSchemas;
export type CallableName = keyof CallableSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<
  CallableSchemas[Name]['request']
>;
export type CallableResult<Name extends CallableName> = z.infer<
  CallableSchemas[Name]['result']
>;
