// Each event takes the oldest open request of a phone.

/** The server handles the request now, and the phone gets the response at a later event. */
export async function delayResponse(simulation, phone) {
  const [request] = phone.connection.requests;
  request.response ??= await simulation.sendToServer(phone, request.config);
}

export async function deliverRequest(simulation, phone) {
  await delayResponse(simulation, phone);
  await phone.run(() => phone.connection.respond(phone.connection.requests[0]));
}

export async function dropRequest(_simulation, phone) {
  await phone.run(() => phone.connection.disconnect(phone.connection.requests[0]));
}

export async function loseResponse(simulation, phone) {
  await delayResponse(simulation, phone);
  await dropRequest(simulation, phone);
}

/** Two copies reach the server at the same time. */
export async function repeatRequest(simulation, phone) {
  const [request] = phone.connection.requests;
  [request.response] = await Promise.all([
    simulation.sendToServer(phone, request.config),
    simulation.sendToServer(phone, request.config),
  ]);
  await deliverRequest(simulation, phone);
}

/** The phone gives up, and the request reaches the server later, usually after its retry. */
export async function timeOutRequest(simulation, phone) {
  simulation.delayRequest(phone, phone.connection.requests[0]);
  await dropRequest(simulation, phone);
}

/** A proxy answers in place of the server. */
export async function answerWithBadGateway(simulation, phone) {
  phone.connection.requests[0].response = { status: 502, headers: {}, data: 'Bad Gateway' };
  await deliverRequest(simulation, phone);
}

export async function deliverDelayedRequest(simulation) {
  const { delayedRequests, random } = simulation;
  const [{ phone, config }] = delayedRequests.splice(
    random.pickInteger(0, delayedRequests.length - 1),
    1,
  );
  await simulation.sendToServer(phone, config);
}
