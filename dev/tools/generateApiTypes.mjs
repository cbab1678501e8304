// Usage: npm run generate:api
// Writes the app's API types from the server's OpenAPI file.
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import generateTypes, { astToString } from 'openapi-typescript';
import typescript from 'typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const nodes = await generateTypes(pathToFileURL('server/openapi.json'), {
  // A request field with a default stays optional.
  defaultNonNullable: false,
  transform: (schema) =>
    schema.format === 'binary' ? typescript.factory.createTypeReferenceNode('Blob') : undefined,
});
writeFileSync('src/services/api/generated/schema.ts', HEADER + astToString(nodes));
