/** Scripts that are named by their content and compressed once, at build time. */
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const HASH_LENGTH = 10;

export interface Asset {
  /** Also the file's path below the output directory. */
  url: string;
  source: string;
  brotli: Buffer;
}

export function createAsset(name: string, source: string): Asset {
  const hash = createHash('sha256').update(source).digest('hex').slice(0, HASH_LENGTH);
  return { url: `/assets/${name}-${hash}.js`, source, brotli: brotliCompressSync(source) };
}

export async function writeAsset(outputDirectory: string, asset: Asset): Promise<void> {
  const filePath = path.join(outputDirectory, asset.url);
  await writeFile(filePath, asset.source);
  await writeFile(`${filePath}.br`, asset.brotli);
  await writeFile(
    `${filePath}.gz`,
    gzipSync(asset.source, { level: constants.Z_BEST_COMPRESSION }),
  );
}
