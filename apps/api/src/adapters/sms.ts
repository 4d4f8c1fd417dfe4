import type { Settings } from '../settings';

const GATEWAY_TIMEOUT_MS = 10_000;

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
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
    },
  };
}
