/* global http, json, output, RECIPIENT */
// Maestro runs this on the computer, where the dev inbox lists its messages newest first.
const messages = json(http.get('http://localhost:4000/dev/inbox/messages').body);
const latestMessage = messages.filter(message => message.to === RECIPIENT)[0];
output.code = latestMessage.text.match(/\b\d{6}\b/)[0];
