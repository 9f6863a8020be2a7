import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Executes `statement` in the test server's database, bypassing the API. */
export async function executeSql(statement, parameters) {
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev.execute_sql'];
  await promisify(execFile)('poetry', [...command, statement, ...parameters]);
}
