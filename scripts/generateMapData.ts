/** Extracts the offline map's outlines (Natural Earth) and towns (GeoNames) into src/assets/map. */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {extractOutlines} from './mapData/extractOutlines';
import {extractCountryAnchors, extractTowns} from './mapData/extractTowns';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/map');

function writeAsset(fileName: string, content: object): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(content)}\n`);
}

writeAsset('outlines.json', {...extractOutlines(), countryAnchors: extractCountryAnchors()});
writeAsset('towns.json', extractTowns());
