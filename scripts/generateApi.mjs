import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';

const OUTPUT_DIRECTORY = 'src/services/Api';
const BANNER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

async function writeGeneratedFile(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(BANNER + source, { ...options, filepath }));
}

execFileSync(
  'uv',
  'run python manage.py spectacular --settings dev.settings --validate --fail-on-warn --file openapi.yaml'.split(
    ' ',
  ),
  { cwd: 'server', stdio: 'inherit' },
);

// The generator emits TypeScript only: its code becomes a .js file, and its types a .d.ts file.
const typeScriptSource = await generateEndpoints({
  schemaFile: 'server/openapi.yaml',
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
