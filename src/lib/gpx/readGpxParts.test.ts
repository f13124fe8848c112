import fc from 'fast-check';
import {createPositions} from '../../../test/createTestRoute';
import {routeSchema} from '../../models/route';
import {createRoutePath} from './createRoutePath';
import {GpxError} from './gpxError';
import {
  MAX_GPX_FILE_SIZE_BYTES,
  MAX_GPX_POINT_COUNT,
  parseGpxParts,
  readGpxParts,
} from './readGpxParts';

const formatPoints = (tagName, offsets) =>
  offsets
    .map(offset => createPositions(offset)[0])
    .map(({lat, lon}) => `<${tagName} lat="${lat}" lon="${lon}"/>`)
    .join('\n');
const formatSegment = (...offsets) =>
  `<trkseg>${formatPoints('trkpt', offsets)}</trkseg>`;
const formatTrack = (name = 'Loop') =>
  `<trk><name>${name}</name>${formatSegment([0, 0], [1000, 0])}</trk>`;
const parseText = (text, encoding = 'utf8') =>
  parseGpxParts(Buffer.from(text, encoding), 'File name.gpx');
const parseBody = body => parseText(`<gpx version="1.1">${body}</gpx>`);
const getDistancesM = parts => parts.map(part => Math.round(part.distanceM));
const unreadable = expect.objectContaining({code: 'unreadable'});

describe('choice of elements', () => {
  const route = `<rte>${formatPoints('rtept', [
    [0, 0],
    [300, 0],
  ])}</rte>`;

  test('prefers tracks to routes', () => {
    expect(getDistancesM(parseBody(route + formatTrack()))).toEqual([1000]);
  });

  test('uses routes when the tracks are empty', () => {
    expect(getDistancesM(parseBody(`${route}<trk><trkseg/></trk>`))).toEqual([
      300,
    ]);
  });

  test('reads elements with a namespace prefix', () => {
    expect(
      getDistancesM(
        parseText(`<gpx>${formatTrack()}</gpx>`.replace(/<(\/?)/g, '<$1ns2:')),
      ),
    ).toEqual([1000]);
  });

  test('keeps the order of plain points and points in other layouts', () => {
    const points = [
      '<trkpt lat="1" lon="1"><ele>10</ele><extensions><hr>90</hr></extensions></trkpt>',
      '<trkpt lon="1" lat="2"><sat>4</sat><ele>20</ele></trkpt>',
      '<!-- <trkpt lat="9" lon="9"></trkpt> -->',
      '<trkpt lat="3" lon="1"><time>1970-01-01T00:00:01Z</time></trkpt>',
    ];
    expect(
      parseBody(`<trk><trkseg>${points.join('\n')}</trkseg></trk>`)[0].points,
    ).toEqual([
      {lat: 1, lon: 1, elevationM: 10, timeMs: null},
      {lat: 2, lon: 1, elevationM: 20, timeMs: null},
      {lat: 3, lon: 1, elevationM: null, timeMs: 1000},
    ]);
  });

  test('ignores a track inside a comment', () => {
    expect(
      getDistancesM(parseBody(`<!-- ${formatTrack()} -->${route}`)),
    ).toEqual([300]);
  });

  test('reads a file whose link element has children', () => {
    expect(
      parseBody(
        `<metadata><link href="x"><text>x</text></link></metadata>${formatTrack()}`,
      ),
    ).toHaveLength(1);
  });

  test.each([
    ['cycling', 'ride'],
    ['Hiking', 'walk'],
    ['9', 'run'],
  ])('the type %s is a %s', (type, expectedSport) => {
    expect(
      parseBody(
        `<trk><type>${type}</type>${formatSegment([0, 0], [9, 0])}</trk>`,
      )[0].sport,
    ).toBe(expectedSport);
  });
});

describe('gaps', () => {
  test('joins segments across 199 m', () => {
    expect(
      getDistancesM(
        parseBody(
          `<trk>${formatSegment([0, 0], [100, 0])}${formatSegment([299, 0], [800, 0])}</trk>`,
        ),
      ),
    ).toEqual([800]);
  });

  test('splits at 201 m, longest part first', () => {
    expect(
      getDistancesM(
        parseBody(
          `<trk>${formatSegment([0, 0], [100, 0])}${formatSegment([301, 0], [800, 0])}</trk>`,
        ),
      ),
    ).toEqual([499, 100]);
  });
});

describe('names', () => {
  const declare = encoding =>
    `<?xml version="1.0" encoding="${encoding}"?><gpx>${formatTrack('Königstuhl')}</gpx>`;

  test.each([
    ['UTF-8', declare('UTF-8'), 'utf8'],
    ['UTF-8 with a byte-order mark', `\ufeff${declare('UTF-8')}`, 'utf8'],
    ['UTF-16 with a byte-order mark', `\ufeff${declare('UTF-8')}`, 'utf16le'],
    ['UTF-16 without one', declare('UTF-16'), 'utf16le'],
    ['ISO-8859-1', declare('ISO-8859-1'), 'latin1'],
  ])('decodes %s', (_, text, encoding) => {
    expect(parseText(text, encoding)[0].name).toBe('Königstuhl');
  });

  test.each([
    ['Hill &amp; dale &#233;', 'Hill & dale é'],
    ['<![CDATA[<script> & more]]>', '<script> & more'],
    ['Two\r\n  lines', 'Two lines'],
    ['', 'File name'],
    ['x' + '🏃'.repeat(100), 'x' + '🏃'.repeat(59)],
  ])('reads %j', (source, expectedName) => {
    expect(parseBody(formatTrack(source))[0].name).toBe(expectedName);
  });

  test('never expands a declared entity', () => {
    const doctype =
      '<!DOCTYPE gpx [<!ENTITY a "expanded"><!ENTITY b "&a;&a;">]>';
    expect(
      parseText(`${doctype}<gpx>${formatTrack('&b;')}</gpx>`)[0].name,
    ).toBe('&b;');
  });
});

describe('limits', () => {
  test('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    await expect(
      readGpxParts({
        name: 'a.gpx',
        sizeBytes: MAX_GPX_FILE_SIZE_BYTES + 1,
        readBytes,
      }),
    ).rejects.toMatchObject({code: 'tooLarge'});
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('downsamples a long track and keeps its length', () => {
    const offsets = Array.from({length: 60_001}, (_, index) => [
      2000 * Math.cos((index * Math.PI) / 30_000),
      2000 * Math.sin((index * Math.PI) / 30_000),
    ]);
    const [part] = parseBody(
      `<trk><trkseg>${formatPoints('trkpt', offsets)}</trkseg></trk>`,
    );
    expect(part.points.length).toBeLessThanOrEqual(MAX_GPX_POINT_COUNT);
    expect(part.distanceM).toBeCloseTo(2 * Math.PI * 2000, -1);
  });
});

describe('damaged input', () => {
  const validText = `<?xml version="1.0"?><!-- note --><gpx><trk><name><![CDATA[Loop]]></name><trkseg><trkpt lat="49.4" lon="8.7"><ele>110</ele></trkpt><trkpt lat='49.41' lon='8.7'><ele>120</ele><time>2027-01-12T10:00:00Z</time></trkpt></trkseg></trk></gpx>`;
  const parameters = {seed: 6, numRuns: 2000};

  function expectRouteOrGpxError(bytes) {
    let parts;
    try {
      parts = parseGpxParts(bytes, 'a.gpx');
    } catch (error) {
      expect(error).toBeInstanceOf(GpxError);
      return;
    }
    const [{name, sport, points}] = parts;
    expect(
      routeSchema.safeParse({
        ...createRoutePath(points),
        id: '1',
        name,
        sport,
        routeType: 'gpx',
        createdAtMs: 0,
      }).error,
    ).toBeUndefined();
  }

  test.each([
    ['an empty file', ''],
    ['another XML format', '<kml></kml>'],
    [
      'waypoints only',
      '<gpx><wpt lat="1" lon="1"/><wpt lat="2" lon="2"/></gpx>',
    ],
    [
      'a track of zero length',
      `<gpx><trk>${formatSegment([0, 0], [0, 0])}</trk></gpx>`,
    ],
    ['a latitude of 91', validText.replace('49.41', '91')],
    ['an empty longitude', validText.replace('lon="8.7"', 'lon=""')],
    ['a decimal comma', validText.replace('49.41', '49,41')],
    [
      'an unclosed script element',
      validText.replace('</gpx>', '<script></gpx>'),
    ],
    ['deep nesting', `<gpx>${'<a>'.repeat(100_000)}`],
  ])('rejects %s', (_, text) => {
    expect(() => parseText(text)).toThrow(unreadable);
  });

  test('rejects every truncation', () => {
    for (let length = 0; length < validText.length; length++) {
      expect(() => parseText(validText.slice(0, length))).toThrow(unreadable);
    }
  });

  test('arbitrary bytes give a GpxError', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 200}), bytes => {
        expect(() => parseGpxParts(bytes, 'a.gpx')).toThrow(GpxError);
      }),
      parameters,
    );
  });

  test('random edits give a valid route or a GpxError', () => {
    const insertion = fc.oneof(
      fc.string({unit: 'binary', maxLength: 3}),
      fc.constantFrom(
        '<',
        '>',
        '"',
        '</',
        '<!--',
        '<![CDATA[',
        '<style>',
        '<?',
        '&#x0;',
        'e999',
        '-',
      ),
    );
    const edits = fc.array(
      fc.tuple(fc.nat(validText.length), fc.nat(12), insertion),
      {minLength: 1, maxLength: 3},
    );
    fc.assert(
      fc.property(edits, editList => {
        const text = editList.reduce(
          (source, [index, removedCount, inserted]) =>
            source.slice(0, index) +
            inserted +
            source.slice(index + removedCount),
          validText,
        );
        expectRouteOrGpxError(Buffer.from(text));
      }),
      parameters,
    );
  });
});
