import initSqlJs from 'sql.js';
import {SqlJsDriver} from '../../../test/fakes/sqlJsDriver';
import type {Database} from '../database';
import {openDatabases} from '../openDatabases';
import {
  deleteReadingTag,
  insertReadingTag,
  listReadingTags,
  listUsedTags,
} from './bloodPressureTagRepository';

const COFFEE = {readingTimeMs: 1_799_748_000_000, tag: 'coffee'};

let driver: SqlJsDriver;
let database: Database;

beforeEach(async () => {
  driver = new SqlJsDriver(await initSqlJs());
  database = (await openDatabases(driver)).user;
});

test('a tag persists when the database is reopened', async () => {
  await insertReadingTag(database, COFFEE);
  expect(await listReadingTags((await openDatabases(driver)).user)).toEqual([
    COFFEE,
  ]);
});

test('a tag that differs only in case is stored once', async () => {
  await insertReadingTag(database, COFFEE);
  await insertReadingTag(database, {...COFFEE, tag: 'Coffee '});
  expect(await listReadingTags(database)).toEqual([COFFEE]);
});

test('deleting a tag leaves it on other readings', async () => {
  const otherReadingTag = {...COFFEE, readingTimeMs: 1};
  await insertReadingTag(database, COFFEE);
  await insertReadingTag(database, otherReadingTag);
  await deleteReadingTag(database, COFFEE);
  expect(await listReadingTags(database)).toEqual([otherReadingTag]);
});

test('used tags are distinct, most used first', async () => {
  await insertReadingTag(database, COFFEE);
  await insertReadingTag(database, {readingTimeMs: 1, tag: 'walk'});
  await insertReadingTag(database, {readingTimeMs: 2, tag: 'walk'});
  expect(await listUsedTags(database)).toEqual(['walk', 'coffee']);
});

test('a tag with SQL syntax is stored as text', async () => {
  const readingTag = {...COFFEE, tag: "'); drop table routes; --"};
  await insertReadingTag(database, readingTag);
  expect(await listReadingTags(database)).toEqual([readingTag]);
});

test('a blank tag is rejected', async () => {
  await expect(
    insertReadingTag(database, {...COFFEE, tag: ' '}),
  ).rejects.toThrow();
});
