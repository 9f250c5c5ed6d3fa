const { getDictionaryName } = require('./dictionaries');

const DICTIONARY_PROBABILITY = 0.9;

/** Lists the scalar fields of `schema`. `key` is Schemathesis's path, such as `body.ids[*]`. */
function listFields(document, schema, { key, name }) {
  const listChildFields = (child, location) =>
    listFields(document, child, { key, name, ...location });
  const variants = schema.allOf ?? schema.oneOf;

  if (schema.$ref)
    return listChildFields(document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (variants) return variants.flatMap((variant) => listChildFields(variant));
  if (schema.items) return listChildFields(schema.items, { key: `${key}[*]` });
  if (!schema.properties) return [{ key, name, format: schema.format }];

  return Object.entries(schema.properties).flatMap(([propertyName, property]) =>
    listChildFields(property, { key: `${key}.${propertyName}`, name: propertyName }),
  );
}

function listRequestFields(document, { parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ schema, name, in: location }) =>
      listFields(document, schema, { key: `${location}.${name}`, name }),
    ),
    ...(bodySchema ? listFields(document, bodySchema, { key: 'body' }) : []),
  ];
}

function formatOperation({ document, dictionaries, signOutToken }, operationPath, operation) {
  const { operationId } = operation;
  // Schemathesis also reuses ids from responses, and with its own the caller could lose its role.
  const probability = operationId === 'update_user' ? 1 : DICTIONARY_PROBABILITY;
  const lines = [];

  if (operationId === 'sign_out') lines.push(`headers.Authorization = "Bearer ${signOutToken}"`);
  for (const field of listRequestFields(document, operation)) {
    const dictionaryName = getDictionaryName(field, operationPath);
    if (!dictionaries[dictionaryName]) continue;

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
