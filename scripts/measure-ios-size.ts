// Prints the size of the iOS Hermes bytecode and of the assets that it uses.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';

import { EXPORT_DIRECTORY, exportProductionEntry } from './checks/production-export.ts';

interface ExportMetadata {
  fileMetadata: { ios: { bundle: string; assets: { path: string }[] } };
}

function measureMegabytes(filePaths: string[]): number {
  return (
    sum(new Set(filePaths), (filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size) /
    1e6
  );
}

await exportProductionEntry(['ios']);

const metadataText = readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
const { bundle, assets } = (JSON.parse(metadataText) as ExportMetadata).fileMetadata.ios;
const bytecodeMb = measureMegabytes([bundle]);
const assetsMb = measureMegabytes(assets.map((asset) => asset.path));
console.log(
  `iOS: ${(bytecodeMb + assetsMb).toFixed(2)} MB (bytecode ${bytecodeMb.toFixed(2)}, assets ${assetsMb.toFixed(2)})`,
);
