import { Buffer } from 'buffer';

export interface Credentials {
  /** The value of the Authorization header. */
  authorization: string;
  /** The forms in which a server could echo the password. */
  secrets: string[];
}

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A bare "%" is part of the password as typed.
    return text;
  }
}

/** Converts a URL's "user:password" for Basic authentication (RFC 7617). */
export function createCredentials(userInfo: string): Credentials {
  const [user = '', ...passwordParts] = userInfo.split(':');
  const typedPassword = passwordParts.join(':');
  const password = decodePercentEscapes(typedPassword);
  const token = Buffer.from(`${decodePercentEscapes(user)}:${password}`).toString('base64');
  return { authorization: `Basic ${token}`, secrets: [token, typedPassword, password] };
}
