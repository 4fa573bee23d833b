/** Returns the addresses of the server that test/support/globalSetup.js started. */
export function getFlowApi() {
  return { url: process.env.TEST_FLOW_API_URL, databaseUrl: process.env.TEST_FLOW_DATABASE_URL };
}
