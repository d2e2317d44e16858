/** Valid build variables for commands that evaluate app.config.ts, but build no app. */
export const EXAMPLE_BUILD_VARIABLES = {
  VIERFELD_BACKEND_URL: 'https://api.example.com',
  VIERFELD_APP_STORE_ID: '1234567890',
  VIERFELD_OPERATOR_NAME: 'Beispiel GmbH',
  VIERFELD_OPERATOR_ADDRESS: 'Beispielstraße 1, 10115 Berlin',
  VIERFELD_OPERATOR_EMAIL: 'kontakt@example.com',
};
