import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { expect } from 'vitest';
import { parse } from 'yaml';

export interface Reply {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  body: Record<string, unknown>;
}

const specification = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
const ajv = new Ajv2020({ strict: false }).addSchema({ components: specification.components }, 'api');

function findResponse(method: string, path: string, status: number) {
  const operation = specification.paths[path]?.[method.toLowerCase()];
  const responses = operation?.responses ?? { 404: specification.components.responses.NotFound };
  const response = responses[status];
  return response?.$ref ? specification.components.responses[response.$ref.split('/').at(-1)] : response;
}

/** Fails unless openapi.yaml describes the reply's status, content type, headers, body and error code. */
export function expectDocumentedReply(method: string, path: string, { status, headers, body }: Reply) {
  const response = findResponse(method, path, status);
  expect(response, `${method} ${path} documents status ${status}`).toBeDefined();
  expect(headers['content-type']).toMatch(/^application\/json/);
  for (const name of Object.keys(response.headers ?? {})) expect(headers).toHaveProperty(name.toLowerCase());
  ajv.validate(`api${response.content['application/json'].schema.$ref}`, body);
  expect(ajv.errors).toBeNull();
  if (status >= 400) expect(response.description).toContain(`\`${body.code}\``);
}
