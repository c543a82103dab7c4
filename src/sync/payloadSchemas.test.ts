import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { recordSchemas } from '@/domain/records';

const CONSTRAINT_KEYWORDS = ['type', 'format', 'enum', 'minimum', 'maximum', 'minLength', 'maxLength'];
const serverSchemas = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components.schemas;

function listConstraints(property) {
  if (property.anyOf) return property.anyOf.flatMap(listConstraints).sort();
  return CONSTRAINT_KEYWORDS.flatMap((keyword) =>
    [property[keyword] ?? []].flat().map((value) => `${keyword}=${value}`),
  ).sort();
}

function getConstraintsByField({ properties }) {
  return Object.fromEntries(Object.entries(properties).map(([name, property]) => [name, listConstraints(property)]));
}

test.each(Object.entries(recordSchemas))(
  'the server accepts the same %s fields and limits as the app',
  (type, schema) => {
    const serverSchema = serverSchemas[`${type[0].toUpperCase()}${type.slice(1)}Payload`];

    expect(getConstraintsByField(serverSchema)).toEqual(getConstraintsByField(z.toJSONSchema(schema)));
  },
);
