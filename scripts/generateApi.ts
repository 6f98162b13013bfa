// Generates the app's endpoints, types and access table from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const SCHEMA_FILE = 'server/api/openapi.yaml';
const ENDPOINTS_FILE = 'core/api/generated/endpoints.ts';
const OPERATIONS_FILE = 'core/api/generated/operations.ts';
const HEADER = `// Generated from ${SCHEMA_FILE} by npm run generate. Do not edit.\n`;

type Operation = {
  operationId?: string;
  tags?: string[];
  'x-roles'?: string[];
  'x-pinned'?: boolean;
  'x-replaces-token'?: boolean;
  'x-response-version'?: number;
};
type Contract = { paths: Record<string, Record<string, Operation>> };

async function writeSource(path: string, source: string) {
  await writeFile(path, await format(HEADER + source, { ...(await resolveConfig(path)), filepath: path }));
}

async function writeEndpoints() {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: '@/core/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    argSuffix: 'Args',
    responseSuffix: 'Response',
    encodePathParams: true,
    tag: true,
    hooks: { queries: false, lazyQueries: false, mutations: true },
  });
  await writeSource(ENDPOINTS_FILE, String(source));
}

async function writeOperations() {
  const contract: Contract = parse(await readFile(SCHEMA_FILE, 'utf8'));
  const operations = Object.values(contract.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .filter((operation) => operation.operationId);
  const tokenReplacingNames = operations
    .filter((operation) => operation['x-replaces-token'])
    .map(({ operationId }) => operationId);
  const entries = operations.map((operation) => [
    operation.operationId,
    {
      roles: operation['x-roles'],
      topics: operation.tags ?? [],
      isPinned: operation['x-pinned'] ?? false,
      responseVersion: operation['x-response-version'],
    },
  ]);
  await writeSource(
    OPERATIONS_FILE,
    `export const operations = ${JSON.stringify(Object.fromEntries(entries))} as const;

    export const tokenReplacingOperations = ${JSON.stringify(tokenReplacingNames)};`,
  );
}

void Promise.all([writeEndpoints(), writeOperations()]);
