import { SECOND_MS } from '@inkgrove/domain';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
}

/** Requires TLS for every remote host, so neither the password nor a code travels unencrypted. */
export function createSmtpOptions({
  host,
  port,
  user,
  password,
}: SmtpSettings): SMTPTransport.Options {
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !LOOPBACK_HOSTS.includes(host),
    auth: user === '' ? undefined : { user, pass: password },
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}
