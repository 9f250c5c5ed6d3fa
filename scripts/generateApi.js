// Writes server/openapi.json and the app's API types. With --check, fails if either is stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const prettier = require('prettier');

const { ROOT_DIRECTORY } = require('./environment');
const { buildServer } = require('./runCargo');
const { runScript } = require('./runScript');

const DOCUMENT_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'src/services/apiTypes.d.ts');
const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

async function generateTypes(document) {
  const { default: buildSyntaxTree, astToString } = await import('openapi-typescript');
  const syntaxTree = await buildSyntaxTree(JSON.parse(document), {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });

  const prettierOptions = await prettier.resolveConfig(TYPES_PATH);
  return prettier.format(TYPES_HEADER + astToString(syntaxTree), {
    ...prettierOptions,
    filepath: TYPES_PATH,
  });
}

runScript(async () => {
  const document = execFileSync(buildServer(), ['print-openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const contentsByPath = { [DOCUMENT_PATH]: document, [TYPES_PATH]: await generateTypes(document) };

  for (const [filePath, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) fs.writeFileSync(filePath, content);
    if (fs.readFileSync(filePath, 'utf8') !== content) {
      throw new Error(
        `${path.relative(ROOT_DIRECTORY, filePath)} is stale. Run \`npm run generate:api\`.`,
      );
    }
  }
});
