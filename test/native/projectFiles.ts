import plist from '@expo/plist';
import {DOMParser, type Document} from '@xmldom/xmldom';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readProjectFile(relativePath));
}

export function readXml(relativePath: string): Document {
  return new DOMParser().parseFromString(
    readProjectFile(relativePath),
    'text/xml',
  );
}
