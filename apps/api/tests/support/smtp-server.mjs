// An SMTP server on loopback. It prints its port and writes each message to a directory.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { argv, stdout } from 'node:process';
import { SMTPServer } from 'smtp-server';

const [outputDirectory, expectedPassword, refusedAddress, pemPath] =
  argv.slice(2);

const pem = await readFile(pemPath);

const server = new SMTPServer({
  key: pem,
  cert: pem,
  authOptional: true,
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === expectedPassword) callback(null, { user: username });
    else callback(new Error('Invalid password'));
  },
  onRcptTo({ address }, _session, callback) {
    callback(address === refusedAddress ? new Error('No such mailbox') : null);
  },
  onData(stream, _session, callback) {
    const path = join(outputDirectory, `${randomUUID()}.eml`);
    writeFile(path, stream).then(() => callback(), callback);
  },
});

// A client that rejects the self-signed certificate causes an error event.
server.on('error', (error) => stdout.write(`${error.message}\n`));
server.listen(0, '127.0.0.1', () =>
  stdout.write(`${server.server.address().port}\n`),
);
