import { readdirSync } from 'node:fs';
import path from 'node:path';

interface TableBuilder {
  buildTables(sourceDirectory: string): void;
}

const BUILDER_DIRECTORY = path.join(__dirname, 'data');

/** Runs every scripts/data/build-*.ts, or only those whose file name contains nameFilter. */
async function buildData(sourceDirectory: string | undefined, nameFilter = ''): Promise<void> {
  if (!sourceDirectory)
    throw new Error('Usage: npm run build:data -- <source directory> [builder name]');
  const fileNames = readdirSync(BUILDER_DIRECTORY).filter(
    (fileName) => /^build-[a-z-]+\.ts$/.test(fileName) && fileName.includes(nameFilter),
  );
  for (const fileName of fileNames) {
    const builder: TableBuilder = await import(path.join(BUILDER_DIRECTORY, fileName));
    builder.buildTables(path.resolve(sourceDirectory));
  }
}

void buildData(process.argv[2], process.argv[3]);
