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

  test('prefers tracks to routes', async () => {
    expect(getDistancesM(await parseBody(route + formatTrack()))).toEqual([
      1000,
    ]);
  });

  test('uses routes when the tracks are empty', async () => {
    expect(
      getDistancesM(await parseBody(`${route}<trk><trkseg/></trk>`)),
    ).toEqual([300]);
  });

  test('reads elements with a namespace prefix', async () => {
    expect(
      getDistancesM(
        await parseText(
          `<gpx>${formatTrack()}</gpx>`.replace(/<(\/?)/g, '<$1ns2:'),
        ),
      ),
    ).toEqual([1000]);
  });

  test('keeps the order of plain points and points in other layouts', async () => {
    const points = [
      '<trkpt lat="1" lon="1"><ele>10</ele><extensions><hr>90</hr></extensions></trkpt>',
      '<trkpt lon="1" lat="2"><sat>4</sat><ele>20</ele></trkpt>',
      '<!-- <trkpt lat="9" lon="9"></trkpt> -->',
      '<trkpt lat="3" lon="1"><time>1970-01-01T00:00:01Z</time></trkpt>',
    ];
    expect(
      (await parseBody(`<trk><trkseg>${points.join('\n')}</trkseg></trk>`))[0]
        .points,
    ).toEqual([
      {lat: 1, lon: 1, elevationM: 10},
      {lat: 2, lon: 1, elevationM: 20},
      {lat: 3, lon: 1, elevationM: null},
    ]);
  });

  test('keeps a point that follows one with an element after its extensions', async () => {
    const points = [
      '<trkpt lat="1" lon="1"><extensions><hr>90</hr></extensions><sym>Flag</sym></trkpt>',
      '<trkpt lat="2" lon="1"><extensions><hr>91</hr></extensions></trkpt>',
      '<trkpt lat="3" lon="1"/>',
    ];
    const [part] = await parseBody(
      `<trk><trkseg>${points.join('')}</trkseg></trk>`,
    );
    expect(part.points.map(({lat}) => lat)).toEqual([1, 2, 3]);
  });

  test('ignores a track inside a comment', async () => {
    expect(
      getDistancesM(await parseBody(`<!-- ${formatTrack()} -->${route}`)),
    ).toEqual([300]);
  });

  test('reads a file whose link element has children', async () => {
    expect(
      await parseBody(
        `<metadata><link href="x"><text>x</text></link></metadata>${formatTrack()}`,
      ),
    ).toHaveLength(1);
  });

  test.each([
    ['cycling', 'ride'],
    ['Hiking', 'walk'],
    ['9', 'run'],
  ])('the type %s is a %s', async (type, expectedSport) => {
    expect(
      (
        await parseBody(
          `<trk><type>${type}</type>${formatSegment([0, 0], [9, 0])}</trk>`,
        )
      )[0].sport,
    ).toBe(expectedSport);
  });
});

describe('gaps', () => {
  test('joins segments across 199 m', async () => {
    expect(
      getDistancesM(
        await parseBody(
          `<trk>${formatSegment([0, 0], [100, 0])}${formatSegment([299, 0], [800, 0])}</trk>`,
        ),
      ),
    ).toEqual([800]);
  });

  test('splits at 201 m, longest part first', async () => {
    expect(
      getDistancesM(
        await parseBody(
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
  ])('decodes %s', async (_, text, encoding) => {
    expect((await parseText(text, encoding))[0].name).toBe('Königstuhl');
  });

  test.each([
    ['Hill &amp; dale &#233;', 'Hill & dale é'],
    ['<![CDATA[<script> & more]]>', '<script> & more'],
    ['Two\r\n  lines', 'Two lines'],
    ['', 'File name'],
    ['x' + '🏃'.repeat(100), 'x' + '🏃'.repeat(59)],
  ])('reads %j', async (source, expectedName) => {
    expect((await parseBody(formatTrack(source)))[0].name).toBe(expectedName);
  });

  test('never expands a declared entity', async () => {
    const doctype =
      '<!DOCTYPE gpx [<!ENTITY a "expanded"><!ENTITY b "&a;&a;">]>';
    expect(
      (await parseText(`${doctype}<gpx>${formatTrack('&b;')}</gpx>`))[0].name,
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

  test('downsamples a long track and keeps its length', async () => {
    const offsets = Array.from({length: 60_001}, (_, index) => [
      2000 * Math.cos((index * Math.PI) / 30_000),
      2000 * Math.sin((index * Math.PI) / 30_000),
    ]);
    const [part] = await parseBody(
      `<trk><trkseg>${formatPoints('trkpt', offsets)}</trkseg></trk>`,
    );
    expect(part.points.length).toBeLessThanOrEqual(MAX_GPX_POINT_COUNT);
    expect(part.distanceM).toBeCloseTo(2 * Math.PI * 2000, -1);
  });
});

describe('a file of many chunks', () => {
  const offsets = Array.from({length: 5_000}, (_, index) => [index, 0]);
  const text = `<gpx><trk><trkseg>${formatPoints('trkpt', offsets)}</trkseg></trk></gpx>`;
  afterEach(() => jest.restoreAllMocks());

  test.each(['utf8', 'utf16le'])(
    'keeps every point in order in %s',
    async encoding => {
      const [part] = await parseText(`\ufeff${text}`, encoding);
      expect(part.points).toMatchObject(createPositions(...offsets));
    },
  );

  test('lets a timer run while it is read', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await parseText(text);

    expect(onTimer).toHaveBeenCalled();
  });
});

describe('damaged input', () => {
  const validText = `<?xml version="1.0"?><!-- note --><gpx><trk><name><![CDATA[Loop]]></name><trkseg><trkpt lat="49.4" lon="8.7"><ele>110</ele></trkpt><trkpt lat='49.41' lon='8.7'><ele>120</ele><time>2027-01-12T10:00:00Z</time></trkpt></trkseg></trk></gpx>`;
  const parameters = {seed: 6, numRuns: 2000};

  async function expectRouteOrGpxError(bytes) {
    let parts;
    try {
      parts = await parseGpxParts(bytes, 'a.gpx');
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
  ])('rejects %s', async (_, text) => {
    await expect(parseText(text)).rejects.toThrow(unreadable);
  });

  test('rejects every truncation', async () => {
    for (let length = 0; length < validText.length; length++) {
      await expect(parseText(validText.slice(0, length))).rejects.toThrow(
        unreadable,
      );
    }
  });

  test('arbitrary bytes give a GpxError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({maxLength: 200}), async bytes => {
        await expect(parseGpxParts(bytes, 'a.gpx')).rejects.toThrow(GpxError);
      }),
      parameters,
    );
  });

  test('random edits give a valid route or a GpxError', async () => {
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
    await fc.assert(
      fc.asyncProperty(edits, async editList => {
        const text = editList.reduce(
          (source, [index, removedCount, inserted]) =>
            source.slice(0, index) +
            inserted +
            source.slice(index + removedCount),
          validText,
        );
        await expectRouteOrGpxError(Buffer.from(text));
      }),
      parameters,
    );
  });
});
