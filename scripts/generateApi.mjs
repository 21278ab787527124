import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';
import { parse } from 'yaml';

const OUTPUT_DIRECTORY = 'src/services/Api';
const CLIENT_SCHEMA_PATH = 'build/openapi.json';
const BANNER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

async function writeGeneratedFile(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(BANNER + source, { ...options, filepath }));
}

/** The generator ignores security schemes, so each bearer token becomes a header parameter. */
function writeClientSchema() {
  const schema = parse(readFileSync('server/openapi.yaml', 'utf8'));
  const header = {
    name: 'Authorization',
    in: 'header',
    required: true,
    schema: { type: 'string' },
  };
  for (const operation of Object.values(schema.paths).flatMap(Object.values)) {
    if (operation.security?.some((requirement) => Object.keys(requirement).length > 0)) {
      operation.parameters = [...(operation.parameters ?? []), header];
    }
  }
  mkdirSync('build', { recursive: true });
  writeFileSync(CLIENT_SCHEMA_PATH, JSON.stringify(schema));
}

execFileSync(
  'uv',
  'run python manage.py spectacular --settings dev.settings --validate --fail-on-warn --file openapi.yaml'.split(
    ' ',
  ),
  { cwd: 'server', stdio: 'inherit' },
);

writeClientSchema();

// The generator emits TypeScript only: its code becomes a .js file, and its types a .d.ts file.
const typeScriptSource = await generateEndpoints({
  schemaFile: CLIENT_SCHEMA_PATH,
  apiFile: './baseApi',
  apiImport: 'baseApi',
  exportName: 'api',
  encodePathParams: true,
  // RTK Query caches a query's arguments and response in Redux; a mutation can opt out.
  endpointOverrides: [{ pattern: /.*/, type: 'mutation' }],
});
const { outputText } = ts.transpileModule(typeScriptSource, {
  compilerOptions: { module: ts.ModuleKind.ESNext, target: ts.ScriptTarget.ESNext },
});
const sourceFile = ts.createSourceFile('api.ts', typeScriptSource, ts.ScriptTarget.ESNext);
const typeAliases = sourceFile.statements
  .filter(ts.isTypeAliasDeclaration)
  .map((statement) => statement.getText(sourceFile));

await writeGeneratedFile('generatedApi.js', outputText);
await writeGeneratedFile('generatedTypes.d.ts', typeAliases.join('\n'));
