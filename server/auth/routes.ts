import type {FastifyInstance, FastifyRequest} from 'fastify';
import {
  refreshRequestSchema,
  signInRequestSchema,
} from '../../src/entities/Account/model';
import type {Context} from '../context';
import {countUse} from '../rateLimits';
import {Refusal} from '../Refusal';
import {codeMail} from './codeMail';
import {issueCode, redeemCode} from './codes';
import {beginLogin, endLogin, rotateLogin} from './logins';

export function addAuthRoutes(api: FastifyInstance, context: Context): void {
  const limited = {
    onRequest: (request: FastifyRequest) =>
      countUse(context, 'authRequestsPerIp', request.ip),
  };

  api.post('/auth/sign-in', limited, async request => {
    const {email, code, language} = signInRequestSchema.parse(request.body);
    if (code !== undefined) {
      if (!(await redeemCode(context, email, code))) {
        throw new Refusal('wrongCode', 'The code is wrong or has expired.');
      }
      return beginLogin(context, email, language);
    }

    // Nothing below reads `users`, so no reply or delay betrays an account.
    await countUse(context, 'codesPerIp', request.ip);
    await countUse(context, 'codesPerAddressHourly', email);
    await countUse(context, 'codesPerAddressDaily', email);
    const mail = codeMail(email, await issueCode(context, email), language);
    await context.sendMail(mail).catch((error: unknown) => {
      request.log.error(error);
      throw new Refusal('mailFailed', 'The code could not be sent.');
    });
    return {sent: true};
  });

  api.post('/auth/refresh', limited, async request =>
    rotateLogin(context, refreshRequestSchema.parse(request.body).refreshToken),
  );

  api.post('/auth/sign-out', limited, async (request, reply) => {
    const {refreshToken} = refreshRequestSchema.parse(request.body);
    await endLogin(context, refreshToken);
    return reply.status(204).send();
  });
}
