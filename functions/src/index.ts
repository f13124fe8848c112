import path from 'node:path';
import {createFunctions} from './createFunctions';

module.exports = createFunctions({
  mapDataDirectory: path.join(__dirname, '../map-data'),
});
