import {buildWidgetTree} from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import learningSnapshot from '../../../test/native/fixtures/learningSnapshot.json';
import contextMessage from '../../../test/native/fixtures/watchContextMessage.json';
import {createEmptyContent} from '../../lib/widgets/createTodaySnapshot';
import {renderTodayWidget} from './renderTodayWidget';

const snapshot = contextMessage.context.today;
const SIZES = {
  small: {width: 150, height: 150},
  medium: {width: 320, height: 150},
  large: {width: 320, height: 330},
};

const listNodes = node => [node, ...(node.children ?? []).flatMap(listNodes)];
const listProps = (tree, name) =>
  listNodes(tree).flatMap(node => node.props[name] ?? []);
const buildTree = (value, size, today = snapshot.date) =>
  buildWidgetTree(renderTodayWidget(value, today, SIZES[size]).light);

describe.each(Object.keys(SIZES))('the %s widget', size => {
  test.each([
    ['Hard', snapshot],
    ['Learning', learningSnapshot],
    ['No data', {...snapshot, content: createEmptyContent('noData')}],
    ['No access', {...snapshot, content: createEmptyContent('noAccess')}],
    ['No call yet', {...snapshot, date: '2027-01-11'}],
    ['Get started', null],
  ])('shows three rings and %s', (title, value) => {
    const tree = buildTree(value, size);

    expect(listProps(tree, 'text')).toContain(title);
    expect(listProps(tree, 'svgString')).toHaveLength(3);
  });

  test('shows nothing of yesterday', () => {
    expect(JSON.stringify(buildTree(snapshot, size, '2027-01-13'))).not.toMatch(
      /Hard|Above your usual|12 Jan|"78"/,
    );
  });

  test.each([
    ['a recommendation', snapshot],
    ['learning', learningSnapshot],
  ])('names the date of %s', (_, value) => {
    expect(listProps(buildTree(value, size), 'text')).toContain(value.dateText);
  });

  test('omits hidden scores', () => {
    const rings = snapshot.content.rings.map(ring => ({
      ...ring,
      scoreText: null,
    }));

    expect(listProps(buildTree(snapshot, size), 'text')).toContain('78');
    expect(
      listProps(
        buildTree({...snapshot, content: {...snapshot.content, rings}}, size),
        'text',
      ),
    ).not.toContain('78');
  });

  test('opens Today', () => {
    expect(buildTree(snapshot, size).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: {uri: 'wakemile://today'},
    });
  });
});

test('only the large widget lists the details', () => {
  expect(
    Object.keys(SIZES).filter(size =>
      listProps(buildTree(snapshot, size), 'text').includes('Night HRV'),
    ),
  ).toEqual(['large']);
});

test('a learning ring lights one dash for each night', () => {
  const [svg] = listProps(buildTree(learningSnapshot, 'small'), 'svgString');

  expect([
    svg.match(/<circle/g).length,
    svg.match(/stroke="#12B886"/g).length,
  ]).toEqual([14, 3]);
});

test('the dark variant has the dark card colour', () => {
  const tree = buildWidgetTree(
    renderTodayWidget(snapshot, snapshot.date, SIZES.small).dark,
  );

  expect(tree.props.backgroundColor).toBe('#252525');
});
