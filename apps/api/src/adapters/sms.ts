import type { Settings } from '../settings';

const GATEWAY_TIMEOUT_MS = 10_000;
const GATEWAY_TIMED_OUT = 504;
/** How `fetch` fails once the gateway may have the request. */
const CUT_OFF = ['UND_ERR_SOCKET', 'ECONNRESET'];

/** The gateway neither took the text nor refused it, so it may arrive, and be paid for. */
export class UnconfirmedText extends Error {}

function failWith(error: Error & { cause?: { code?: string } }): never {
  const isUnknown = error.name === 'TimeoutError' || CUT_OFF.includes(error.cause?.code ?? '');
  throw isUnknown
    ? new UnconfirmedText('The SMS gateway did not answer.', { cause: error })
    : error;
}

export interface Sms {
  /** Rejects unless the gateway accepted the text. Services go through `sendText`, for the caps. */
  send: (to: string, text: string) => Promise<void>;
}

const terminalSms: Sms = {
  send: async (to, text) => console.log(`SMS to ${to}: ${text}`),
};

export function createSms({ smsGatewayUrl, smsGatewayToken }: Settings): Sms {
  if (!smsGatewayUrl) return terminalSms;
  return {
    async send(to, text) {
      const response = await fetch(smsGatewayUrl, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(smsGatewayToken && { authorization: `Bearer ${smsGatewayToken}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      }).catch(failWith);
      await response.body?.cancel();
      if (response.ok) return;
      const Failure = response.status === GATEWAY_TIMED_OUT ? UnconfirmedText : Error;
      throw new Failure(`The SMS gateway answered ${response.status}.`);
    },
  };
}
