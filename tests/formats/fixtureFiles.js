import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

function getFixturePaths(version) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    dumpPath: path.join(directory, 'database.sql.gz'),
    snapshotPath: path.join(directory, 'phone.json'),
  };
}

export function listFixtureVersions() {
  return fs
    .readdirSync(FIXTURES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function readFixtures(version) {
  const { dumpPath, snapshotPath } = getFixturePaths(version);
  return {
    databaseDump: gunzipSync(fs.readFileSync(dumpPath)).toString(),
    phoneSnapshot: JSON.parse(fs.readFileSync(snapshotPath, 'utf8')),
  };
}

export function writeFixtures(version, { databaseDump, phoneSnapshot }) {
  const { directory, dumpPath, snapshotPath } = getFixturePaths(version);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(dumpPath, gzipSync(databaseDump));
  fs.writeFileSync(snapshotPath, `${JSON.stringify(phoneSnapshot, null, 2)}\n`);
}
