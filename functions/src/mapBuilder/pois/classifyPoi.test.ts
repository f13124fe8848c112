import {classifyPoi, isNotablePoi} from './classifyPoi';

test.each([
  [{amenity: 'drinking_water'}, 'drinkingWater'],
  [{natural: 'spring', drinking_water: 'yes'}, 'drinkingWater'],
  [{amenity: 'drinking_water', access: 'private'}, null],
  [{amenity: 'drinking_water', drinking_water: 'no'}, null],
  [{amenity: 'fountain'}, null],
  [{tourism: 'viewpoint'}, 'viewpoint'],
  [{historic: 'castle', name: 'Schloss'}, 'landmark'],
  [{historic: 'memorial', memorial: 'stolperstein', name: 'Anna Weber'}, null],
  [{leisure: 'park', name: 'Stadtpark'}, 'park'],
  [{place: 'village', name: 'Ordino'}, 'town'],
  [{shop: 'bakery', name: 'Mahlzahn'}, 'other'],
])('classifies %j as %s', (tags, category) => {
  expect(classifyPoi(tags)).toBe(category);
});

test.each([
  [{historic: 'castle', name: 'Schloss', wikidata: 'Q1'}, true],
  [{historic: 'castle', name: 'Schloss'}, false],
  [{shop: 'supermarket', name: 'Markt', wikidata: 'Q1'}, false],
  [{place: 'town', name: 'Leimen', wikipedia: 'de:Leimen'}, false],
])('%j is notable: %s', (tags, isNotable) => {
  expect(isNotablePoi(tags, classifyPoi(tags)!)).toBe(isNotable);
});
