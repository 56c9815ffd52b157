export interface SmsMessage {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

/** The GSM 03.38 default alphabet and its extension table. */
const gsmTextPattern = /^[\n\r\f -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** Values of Kannel's `coding`. In 7 bits, a character outside the GSM alphabet is lost. */
const codings = { gsm: '0', ucs2: '2' };

/** Kannel's own reasons. A proxy's error page can quote the URL, with the password and the text. */
const plainReasonPattern = /^[^=<%]{1,200}$/;

/** `sendSmsUrl` is Kannel's `/cgi-bin/sendsms` address with `username`, `password` and `from`. */
export function createKannelGateway(sendSmsUrl: string): SmsGateway {
  return {
    async sendSms({ to, text }) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', gsmTextPattern.test(text) ? codings.gsm : codings.ucs2);
      const response = await fetch(url, { signal: AbortSignal.timeout(15_000) });
      if (!response.ok) {
        const body = (await response.text()).trim();
        const reason = plainReasonPattern.test(body) ? body : 'the body is omitted';
        throw new Error(`Kannel answered status ${response.status}: ${reason}`);
      }
    },
  };
}
