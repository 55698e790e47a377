/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.yaml',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  hooks: true,
  tag: true,
  useUnknown: true,
  // A preview is a POST that stores nothing, so the app treats it as a query.
  endpointOverrides: [{ pattern: /^preview/, type: 'query' }],
};
