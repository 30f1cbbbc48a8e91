import {errors, jwtVerify, SignJWT} from 'jose';
import type {Tokens} from '../../src/shared/services';
import type {Context} from '../context';

const ACCESS_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

type Use = 'access' | 'refresh';

export interface Claims {
  /** The user's id. */
  sub: string;
  /** The login's id. */
  sid: string;
  rotation: number;
}

/** The same claims give the same refresh token, so a repeat gets it again. */
export async function signTokens(
  {secret, now}: Context,
  claims: Claims,
): Promise<Tokens> {
  const token = (use: Use): SignJWT =>
    new SignJWT({...claims})
      .setProtectedHeader({alg: ALGORITHM})
      .setAudience(use);
  const seconds = Math.floor(now() / 1000);
  return {
    accessToken: await token('access')
      .setIssuedAt(seconds)
      .setExpirationTime(seconds + ACCESS_SECONDS)
      .sign(secret),
    refreshToken: await token('refresh').sign(secret),
  };
}

export async function readToken(
  {secret, now}: Context,
  use: Use,
  token: string,
): Promise<Claims | null> {
  try {
    const {payload} = await jwtVerify<Claims>(token, secret, {
      algorithms: [ALGORITHM],
      audience: use,
      currentDate: new Date(now()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
