import fc from 'fast-check';
import {
  diagnosticRecordSchema,
  MAX_STACK_FRAME_COUNT,
} from '../../../common/schemas/diagnostics';
import {createDiagnosticRecord} from './createDiagnosticRecord';

const deviceInfo = {appVersion: '1.0.0', osName: 'ios', osVersion: '26.0'};
const createRecord = error =>
  createDiagnosticRecord(error, 'syncHealth', deviceInfo);
const createError = (message, frames, fields = {}) =>
  Object.assign(new RangeError(message), {
    stack: [`RangeError: ${message}`, ...frames].join('\n'),
    ...fields,
  });

test('keeps the class, code and frames of a Hermes error, without message or paths', () => {
  const frames = [
    '    at scoreDay (address at /var/containers/Bundle/Application/6F1C/Wakemile.app/main.jsbundle:1:48211)',
    '    at map (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:902)',
  ];
  expect(
    createRecord(createError('bpm 412', frames, {code: 'E_RANGE'})),
  ).toEqual({
    ...deviceInfo,
    errorClass: 'RangeError',
    code: 'E_RANGE',
    context: 'syncHealth',
    stackFrames: [
      {functionName: 'scoreDay', line: 1, column: 48211},
      {functionName: '?anon_0_', line: 1, column: 902},
    ],
  });
});

test('ignores lines of the message that look like frames', () => {
  expect(
    createRecord(createError('Bad route:\n    at Home (x:52:13)', []))
      .stackFrames,
  ).toEqual([]);
});

test('limits the frame count', () => {
  expect(
    createRecord(
      createError('', Array(100).fill('    at recurse (bundle:1:2)')),
    ).stackFrames,
  ).toHaveLength(MAX_STACK_FRAME_COUNT);
});

test.each(['52.520008', 52.520008, '2027-01-12', 'heart rate 52'])(
  'drops the code %p, which could be a value',
  code => {
    expect(createRecord(createError('', [], {code})).code).toBeNull();
  },
);

test.each([
  ['systolic', 'string'],
  [{name: 'Anna'}, 'object'],
  [undefined, 'undefined'],
])('records only the type of the thrown value %p', (value, errorClass) => {
  expect(createRecord(value)).toMatchObject({
    errorClass,
    code: null,
    stackFrames: [],
  });
});

test('any error gives a record that the callable accepts', () => {
  const errors = fc.record({
    name: fc.anything(),
    code: fc.anything(),
    message: fc.string(),
    stack: fc.string(),
  });
  fc.assert(
    fc.property(
      fc.oneof(errors, fc.anything()),
      error => diagnosticRecordSchema.safeParse(createRecord(error)).success,
    ),
    {seed: 1},
  );
});
