import { setMaxListeners } from 'node:events';
import { AxiosError, CanceledError } from 'axios';

/** Holds the requests of one phone until the simulation decides what happens to each. */
export class Connection {
  /** Oldest first. A request has a `response` once the server has handled it. */
  requests = [];

  /** An axios adapter. */
  readonly holdRequest = config =>
    new Promise((resolve, reject) => {
      const request = { config, resolve, reject, response: null };
      const handleAbort = () => reject(new CanceledError());
      // Pages that are read ahead can exceed the count at which Node warns of a leak.
      setMaxListeners(0, config.signal);
      config.signal.addEventListener('abort', handleAbort);
      request.release = () => config.signal.removeEventListener('abort', handleAbort);
      this.requests.push(request);
    });

  /** Hands `request.response` to the app. */
  respond(request) {
    const { config, response } = request;
    this.remove(request);
    if (config.validateStatus(response.status)) {
      request.resolve({ ...response, config });
    } else {
      request.reject(new AxiosError('Refused', undefined, config, null, { ...response, config }));
    }
  }

  /** Fails `request` as a timeout or a lost connection does. */
  disconnect(request) {
    this.remove(request);
    request.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request.config));
  }

  private remove(request) {
    request.release();
    this.requests = this.requests.filter(other => other !== request);
  }
}
