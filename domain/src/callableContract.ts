import type { Schema } from './schemas';

/** The name and payloads of a callable function, shared by the app and the server. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: Schema<Request>;
  responseSchema: Schema<Response>;
}
