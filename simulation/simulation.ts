import { StorageWriteError } from '../store/jsonStorage';
import { createRandom } from './random';
import { createWorkload } from './workload/workload';

/** The state that the events of one run share. */
export class Simulation {
  readonly random;
  readonly workload;
  /** The true time, which is simulated. */
  nowMs = Date.UTC(2027, 0, 4, 13);
  phones = [];
  /** The outbox entries that a screen would have shown as saved. */
  readonly acceptedEntries = [];
  readonly shownRejectionIds = new Set();
  /** The entries that a user agreed to delete by signing out. */
  readonly abandonedIds = new Set();
  /** Requests that their phone has given up on, and that have yet to reach the server. */
  readonly delayedRequests = [];
  readonly unexpectedErrors = [];
  readonly countsByLabel = {};

  constructor(
    seed,
    readonly server,
    readonly model,
  ) {
    this.random = createRandom(seed);
    this.workload = createWorkload(this.random);
  }

  count(label, amount = 1) {
    this.countsByLabel[label] = (this.countsByLabel[label] ?? 0) + amount;
  }

  reportError(phone, error) {
    if (!(error instanceof StorageWriteError) && !phone.appProcess.isKilled) {
      this.unexpectedErrors.push(`${phone.name}: ${error.stack}`);
    }
  }

  delayRequest(phone, { config, response }) {
    if (!response) {
      this.delayedRequests.push({ phone, config });
    }
  }

  /** Shows the model each result of a push, whether or not the phone will get the response. */
  async sendToServer(phone, config) {
    const response = await this.server.forwardRequest(config);
    this.count('requests');
    if (config.method === 'post' && config.url === '/sync' && response.status === 200) {
      const { mutations } = JSON.parse(config.data);
      JSON.parse(response.data).results.forEach((result, index) =>
        this.model.checkResult(phone.member.id, mutations[index], result),
      );
    }
    return response;
  }
}
