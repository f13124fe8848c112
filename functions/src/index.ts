import path from 'node:path';
import {createFunctions} from './createFunctions';
import {createPurchaseDependencies} from './purchases/createPurchaseDependencies';
import {PURCHASE_SECRET_NAMES} from './purchases/credentials';

module.exports = createFunctions({
  mapDataDirectory: path.join(__dirname, '../map-data'),
  purchases: createPurchaseDependencies(process.env),
  purchaseSecretNames: PURCHASE_SECRET_NAMES,
});
