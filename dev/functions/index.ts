import {createFunctions} from '../../functions/src/createFunctions';
import {createFakePurchaseDependencies} from './fakePurchaseDependencies';

module.exports = createFunctions({
  mapDataDirectory: process.env.WAKEMILE_MAP_DIRECTORY!,
  purchases: createFakePurchaseDependencies(),
  purchaseSecretNames: [],
});
