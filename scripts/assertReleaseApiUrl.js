const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

/** Reads the sources that react-native-dotenv reads, with the same precedence. */
function readReleaseApiUrl() {
  const mode = process.env.APP_ENV || 'production';
  const fileVariables = [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env']
    .filter(path => existsSync(path))
    .map(path => parseEnv(readFileSync(path, 'utf8')));
  return [process.env, ...fileVariables].find(variables => variables.API_URL)?.API_URL ?? '';
}

function assertReleaseApiUrl() {
  const apiUrl = readReleaseApiUrl();
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build needs an https API_URL, but API_URL="${apiUrl}". Set it in .env.production.`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
