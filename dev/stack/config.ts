import path from 'node:path';

import { StackError } from './errors';
import { DATA_DIRECTORY, DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST, type Ports } from './ports';

const DEFAULT_DATABASE_URL = 'postgresql:///netgallon_dev';
const DEFAULT_REDIS_URL = 'redis://localhost:6379/0';
const MAX_DATABASE_NAME_LENGTH = 63;

export interface StackOptions {
  databaseName: string;
  ports: Ports;
  /** An OpenStreetMap extract to seed instead of the fictional region. */
  osmFile?: string;
  /** This machine's LAN address. When set, a phone can reach the API and links open the app. */
  lanAddress?: string;
}

export interface StackConfig extends StackOptions {
  apiUrl: string;
  gatewayUrl: string;
  previewUrl: string;
  dataDirectory: string;
  pythonEnvironment: Record<string, string>;
}

function readDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url || !/^\/[\w-]+$/.test(url.pathname)) {
    throw new StackError('DATABASE_URL must look like postgresql://user:password@host/name.');
  }
  return url;
}

/** Each extract gets its own database, so switching DEV_OSM_FILE mixes and loses no data. */
export function getDevDatabaseName(osmFile: string | undefined): string {
  const baseName = readDatabaseUrl().pathname.slice(1);
  if (!osmFile) return baseName;
  const extractName = path.basename(osmFile).replace(/(\.osm)?\.pbf$/, '');
  return `${baseName}_${extractName.replace(/\W+/g, '_')}`.slice(0, MAX_DATABASE_NAME_LENGTH);
}

export function createStackConfig(options: StackOptions): StackConfig {
  const { databaseName, ports, lanAddress } = options;
  const databaseUrl = readDatabaseUrl();
  databaseUrl.pathname = `/${databaseName}`;
  const apiUrl = `http://${lanAddress ?? LOOPBACK_HOST}:${ports.api}`;
  const gatewayUrl = `http://${LOOPBACK_HOST}:${ports.gateway}`;
  const previewUrl = `http://localhost:${ports.preview}`;
  const dataDirectory = path.join(DATA_DIRECTORY, databaseName);

  const pythonEnvironment = {
    PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',

    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    REDIS_KEY_PREFIX: databaseName,
    DATA_DIR: dataDirectory,
    SECRET_KEY: 'development-only-secret-key-0123456789abcdef',
    PUBLIC_URL: apiUrl,
    APP_LINK_PREFIX: lanAddress ? 'netgallon://' : `${previewUrl}/`,
    BCRYPT_ROUNDS: '4',
    SIGN_IN_RATE_LIMIT: '1000/minute',
    SIGN_IN_ADDRESS_RATE_LIMIT: '1000/minute',

    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_USE_TLS: 'false',
    MAIL_SENDER: 'Netgallon <no-reply@example.com>',
    PUSH_HOST: gatewayUrl,
    ISSUER_URL: `${gatewayUrl}/issuer`,
    ISSUER_API_KEY: 'fake-issuer-api-key',
    ISSUER_WEBHOOK_SECRET: 'fake-issuer-webhook-secret-0123456789',
    PROCESSOR_URL: `${gatewayUrl}/processor`,
    PROCESSOR_API_KEY: 'fake-processor-api-key',
    PROCESSOR_WEBHOOK_SECRET: 'fake-processor-webhook-secret-0123456789',

    API_HOST: lanAddress ? '0.0.0.0' : LOOPBACK_HOST,
    API_PORT: String(ports.api),
    API_URL: `http://${LOOPBACK_HOST}:${ports.api}`,
    GATEWAY_PORT: String(ports.gateway),
    PREVIEW_PORT: String(ports.preview),
  };
  return { ...options, apiUrl, gatewayUrl, previewUrl, dataDirectory, pythonEnvironment };
}
