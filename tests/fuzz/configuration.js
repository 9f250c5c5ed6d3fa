const { getDictionaryName } = require('./dictionaries');

const DICTIONARY_PROBABILITY = 0.9;

// A random value is as useful as a known one for free text, and for the id of a new record.
const MIXED_PROBABILITY = 0.5;

/** Lists the scalar fields of `schema`. `key` is Schemathesis's path, such as `body.ids[*]`. */
function listFields(document, schema, { key, name }) {
  const listChildFields = (child, location) =>
    listFields(document, child, { key, name, ...location });
  const variants = schema.allOf ?? schema.oneOf;

  if (schema.$ref)
    return listChildFields(document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (variants) return variants.flatMap((variant) => listChildFields(variant));
  if (schema.items) return listChildFields(schema.items, { key: `${key}[*]` });
  if (!schema.properties) return [{ key, name, schema }];

  return Object.entries(schema.properties).flatMap(([propertyName, property]) =>
    listChildFields(property, { key: `${key}.${propertyName}`, name: propertyName }),
  );
}

function listRequestFields(document, { parameters = [], requestBody }) {
  const bodySchema = requestBody && Object.values(requestBody.content)[0].schema;
  return [
    ...parameters.flatMap(({ schema, name, in: location }) =>
      listFields(document, schema, { key: `${location}.${name}`, name }),
    ),
    ...(bodySchema ? listFields(document, bodySchema, { key: 'body' }) : []),
  ];
}

function getProbability(operationId, field, dictionaryName) {
  // Schemathesis also reuses ids from responses, and with its own the caller could lose its role.
  if (operationId === 'update_user' && field.key === 'path.id') return 1;

  const isMixed = dictionaryName === 'text' || field.key === 'body.id';
  return isMixed ? MIXED_PROBABILITY : DICTIONARY_PROBABILITY;
}

function formatOperation(settings, operationPath, operation) {
  const { document, dictionaries, signOutToken, isAdmin } = settings;
  const { operationId } = operation;
  const lines = [];

  if (operationId === 'sign_out') lines.push(`headers.Authorization = "Bearer ${signOutToken}"`);
  if (!isAdmin && operationPath.startsWith('/admin/')) lines.push('phases.fuzzing.enabled = false');
  for (const field of listRequestFields(document, operation)) {
    const dictionaryName = getDictionaryName(field, operationPath);
    if (!dictionaries[dictionaryName]) continue;

    const probability = getProbability(operationId, field, dictionaryName);
    const binding = `{ dictionary = "${dictionaryName}", probability = ${probability} }`;
    lines.push(`parameters."${field.key}" = ${binding}`);
  }
  if (lines.length === 0) return [];
  return ['[[operations]]', `include-operation-id = "${operationId}"`, ...lines];
}

/** Returns a schemathesis.toml that binds each request field to its dictionary. */
function formatConfiguration(settings) {
  const { document, dictionaries, accessToken } = settings;
  return [
    `headers.Authorization = "Bearer ${accessToken}"`,
    'auth.auto-signup = false',
    'cache.enabled = false',
    'generation = { database = "none", with-security-parameters = false, no-shrink = true }',
    'phases.coverage.unexpected-methods = []',
    // The coverage phase sends what the schema forbids, which never gets past deserialization.
    'phases.fuzzing.generation.mode = "positive"',
    ...Object.entries(dictionaries).map(
      ([name, values]) => `dictionaries.${name}.values = ${JSON.stringify(values)}`,
    ),
    ...Object.entries(document.paths).flatMap(([operationPath, operationsByMethod]) =>
      Object.values(operationsByMethod).flatMap((operation) =>
        formatOperation(settings, operationPath, operation),
      ),
    ),
  ].join('\n');
}

module.exports = { formatConfiguration };
