import mapValues from 'lodash/mapValues';
import {z} from 'zod';
import {
  WATCH_MESSAGE_VERSION,
  watchMessageSchema,
} from '../../src/lib/watch/watchMessage';
import {
  TODAY_SNAPSHOT_VERSION,
  TODAY_URL,
  todaySnapshotSchema,
} from '../../src/lib/widgets/todaySnapshot';
import {STANDARD_WATCH_PAGE} from '../../src/models/watchSettings';
import {parseSources} from './nativeSources';
import {readProjectFile} from './projectFiles';

const MESSAGE_PATH = 'ios/WakemileWatch/Model/WatchMessage.swift';
const SNAPSHOT_PATH = 'ios/Shared/TodaySnapshot.swift';
const SWIFT_PRIMITIVES = {
  string: 'String',
  number: 'Double',
  integer: 'Int',
  boolean: 'Bool',
};
const PRIMITIVE_CHECKS = {
  String: value => typeof value === 'string',
  Double: Number.isFinite,
  Int: Number.isInteger,
  Bool: value => typeof value === 'boolean',
};
const FIXTURES = [
  ['watchContextMessage', 'WatchMessage', watchMessageSchema],
  ['watchAlertMessage', 'WatchMessage', watchMessageSchema],
  ['learningSnapshot', 'TodaySnapshot', todaySnapshotSchema],
];

let swiftTypes;

const readFixture = name =>
  JSON.parse(readProjectFile(`test/native/fixtures/${name}.json`));

function getSwiftShape(typeText) {
  if (typeText.endsWith('?')) {
    return {optional: getSwiftShape(typeText.slice(0, -1))};
  }
  if (typeText.startsWith('[')) {
    return {array: getSwiftShape(typeText.slice(1, -1))};
  }
  const type = swiftTypes[typeText];
  if (!type) {
    return typeText;
  }
  return Array.isArray(type)
    ? {cases: type}
    : {fields: mapValues(type, getSwiftShape)};
}

function getSchemaShape(schema) {
  if (schema.anyOf) {
    return {optional: getSchemaShape(schema.anyOf[0])};
  }
  if (Array.isArray(schema.type)) {
    return {optional: getSchemaShape({...schema, type: schema.type[0]})};
  }
  if (schema.items) {
    return {array: getSchemaShape(schema.items)};
  }
  if (schema.enum) {
    return {cases: schema.enum};
  }
  if (schema.properties) {
    return {fields: mapValues(schema.properties, getSchemaShape)};
  }
  return Number.isInteger(schema.const) ? 'Int' : SWIFT_PRIMITIVES[schema.type];
}

/** The paths at which Swift's synthesised decoding of `value` would throw or drop a field. */
function listMismatches(shape, value, path = '') {
  if (shape?.optional) {
    return value === null ? [] : listMismatches(shape.optional, value, path);
  }
  if (shape?.array && Array.isArray(value)) {
    return value.flatMap((item, index) =>
      listMismatches(shape.array, item, `${path}[${index}]`),
    );
  }
  if (shape?.fields && value) {
    return Object.keys({...shape.fields, ...value}).flatMap(key =>
      listMismatches(shape.fields[key], value[key], `${path}.${key}`),
    );
  }
  return shape?.cases?.includes(value) || PRIMITIVE_CHECKS[shape]?.(value)
    ? []
    : [path];
}

beforeAll(async () => {
  const sources = await parseSources([MESSAGE_PATH, SNAPSHOT_PATH]);
  swiftTypes = {
    ...sources[MESSAGE_PATH].codableTypes,
    ...sources[SNAPSHOT_PATH].codableTypes,
  };
});

test.each([
  ['WatchMessage', watchMessageSchema],
  ['TodaySnapshot', todaySnapshotSchema],
])(
  'Swift’s %s has the fields, types and cases of its schema',
  (typeName, schema) => {
    expect(getSwiftShape(typeName)).toEqual(
      getSchemaShape(z.toJSONSchema(schema)),
    );
  },
);

test.each(FIXTURES)(
  '%s fits Swift’s %s and the schema',
  (name, typeName, schema) => {
    const fixture = readFixture(name);

    expect(schema.parse(fixture)).toEqual(fixture);
    expect(listMismatches(getSwiftShape(typeName), fixture)).toEqual([]);
  },
);

test('a renamed field is a mismatch', () => {
  const {dateText, ...fixture} = readFixture('learningSnapshot');

  expect(
    listMismatches(getSwiftShape('TodaySnapshot'), {
      ...fixture,
      dateLabel: dateText,
    }),
  ).toEqual(['.dateText', '.dateLabel']);
});

test.each([
  [MESSAGE_PATH, `supportedVersion = ${WATCH_MESSAGE_VERSION}\n`],
  [SNAPSHOT_PATH, `supportedVersion = ${TODAY_SNAPSHOT_VERSION}\n`],
  ['ios/WakemileWidgets/TodayWidgetView.swift', `"${TODAY_URL}"`],
  [
    'android/app/src/main/java/app/wakemile/widgets/TodayWidget.kt',
    `"${TODAY_URL}"`,
  ],
  [
    'ios/WakemileWatch/Model/WorkoutPlan.swift',
    `[.${STANDARD_WATCH_PAGE.join(', .')}]`,
  ],
])('%s repeats the constant %j', (filePath, text) => {
  expect(readProjectFile(filePath)).toContain(text);
});

test('every Swift colour is one of the app’s', () => {
  const appThemes =
    readProjectFile('src/themes/palette.ts') +
    readProjectFile('src/themes/dataColors.ts');
  const colors = readProjectFile('ios/Shared/Theme.swift').match(
    /#[\dA-F]{6}/g,
  );

  expect(colors.filter(color => !appThemes.includes(color))).toEqual([]);
});
