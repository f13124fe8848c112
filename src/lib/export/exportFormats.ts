import type {FeatureAccess} from '../entitlement/featureAccess';

export const EXPORT_FORMATS = ['json', 'gpx', 'csv', 'pdf', 'fit'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const FREE_EXPORT_FORMATS: readonly ExportFormat[] = ['json', 'gpx'];

export const MIME_TYPES = {
  json: 'application/json',
  csv: 'text/csv',
  pdf: 'application/pdf',
  zip: 'application/zip',
  fit: 'application/vnd.ant.fit',
};

export function isExportFormatAvailable(
  format: ExportFormat,
  access: FeatureAccess,
): boolean {
  return access.extraExportFormats || FREE_EXPORT_FORMATS.includes(format);
}
