import {createFunctions} from '../../functions/src/createFunctions';

module.exports = createFunctions({
  mapDataDirectory: process.env.WAKEMILE_MAP_DIRECTORY!,
});
