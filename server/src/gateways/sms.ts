export interface SmsMessage {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

/** `sendSmsUrl` is Kannel's `/cgi-bin/sendsms` address with `username`, `password` and `from`. */
export function createKannelGateway(sendSmsUrl: string): SmsGateway {
  return {
    async sendSms({ to, text }) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      const response = await fetch(url, { signal: AbortSignal.timeout(15_000) });
      if (!response.ok) {
        throw new Error(`Kannel answered status ${response.status}: ${await response.text()}`);
      }
    },
  };
}
