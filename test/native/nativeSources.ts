import execa from 'execa';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './projectFiles';

/** The cases of an enum, or the type of each property of a struct. */
export type SwiftType = string[] | Record<string, string>;

interface ParsedSource {
  errorLines: number[];
  codableTypes: Record<string, SwiftType>;
}

const GENERATED_DIRECTORIES = ['Pods', 'build', '.gradle', '.cxx'];

/** The Swift and Kotlin files under `directory`, relative to the project. */
export function listNativeSources(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    withFileTypes: true,
  }).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORIES.includes(entry.name)
        ? []
        : listNativeSources(entryPath);
    }
    return /\.(swift|kt)$/.test(entry.name) ? [entryPath] : [];
  });
}

export async function parseSources(
  filePaths: string[],
): Promise<Record<string, ParsedSource>> {
  // V8's optimising compiler spends over half a minute on the Swift grammar, so a process of its own goes without it.
  const {stdout} = await execa(
    'node',
    ['--liftoff-only', 'test/native/printSyntax.js', ...filePaths],
    {cwd: PROJECT_DIRECTORY},
  );
  return JSON.parse(stdout);
}
