import {getYearlySavingPercent} from './yearlySaving';

const createProducts = prices =>
  Object.entries(prices).map(([plan, price]) => ({
    plan,
    price,
    displayPrice: String(price),
  }));

test('rounds the saving down', () => {
  expect(
    getYearlySavingPercent(createProducts({monthly: 4.99, yearly: 34.99})),
  ).toBe(41);
});

test.each([
  {monthly: 5, yearly: 60},
  {monthly: 5, yearly: 70},
  {yearly: 30},
  {monthly: 5},
])('claims no saving for %j', prices => {
  expect(getYearlySavingPercent(createProducts(prices))).toBeNull();
});
