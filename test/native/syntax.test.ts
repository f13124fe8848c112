import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {listNativeSources, parseSources} from './nativeSources';

// The Swift grammar rejects some valid code: #Preview, `if let x` without a value, and `switch try await`.
test('every Swift and Kotlin file parses', async () => {
  const filePaths = ['ios', 'android', 'modules'].flatMap(listNativeSources);
  const sources = await parseSources(filePaths);

  expect(filePaths).toContain('ios/WakemileWatch/Model/DriftDetector.swift');
  expect(
    filePaths.flatMap(filePath =>
      sources[filePath].errorLines.map(line => `${filePath}:${line}`),
    ),
  ).toEqual([]);
});

test.each([
  ['Broken.swift', 'func add(a: Int -> Int { a + }'],
  ['Broken.kt', 'fun add(a: Int: Int { return a + }'],
])('the parser reports the error in %s', async (fileName, text) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'wakemile-syntax-'));
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  const sources = await parseSources([filePath]).finally(() =>
    rmSync(directory, {recursive: true}),
  );

  expect(sources[filePath].errorLines).toContain(1);
});
