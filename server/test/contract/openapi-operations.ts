import { readFileSync } from 'node:fs';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  description?: string;
  enum?: unknown[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  security: object[];
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Partial<Record<string, { schema: JsonSchema }>> };
  responses: Record<string, object>;
}

interface OpenApiFile {
  paths: Record<string, Record<Operation['method'], Omit<Operation, 'method' | 'path'>>>;
  components: { schemas: Record<string, JsonSchema> };
}

const METHODS = ['get', 'post', 'put', 'delete'] as const;

const document: OpenApiFile = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  METHODS.filter((method) => method in pathItem).map((method) => ({
    method,
    path,
    ...pathItem[method],
  })),
);

function getComponent(name: string): JsonSchema {
  return document.components.schemas[name];
}

export function resolveSchema(schema: JsonSchema): JsonSchema {
  // The document leaves an element of `mutations` open, because each is validated separately.
  if (schema.description === 'A Mutation.') return getComponent('Mutation');
  return schema.$ref ? getComponent(schema.$ref.replace('#/components/schemas/', '')) : schema;
}
