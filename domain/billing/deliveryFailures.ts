/** The English user message of each code that a failed delivery has as its `failureReason`. */
export const deliveryFailureMessages = {
  address_refused: 'The address was refused. Check its spelling and send again.',
  sms_unavailable: 'Text messages are not available. Send it by email.',
  incomplete_phone: 'That is not a full phone number. Check it and send again.',
  document_closed: 'It was no longer open.',
  retries_exhausted: 'It could not be delivered after several tries. Send it again.',
  interrupted: 'It may not have been sent. Ask the customer, or send it again.',
};

export type DeliveryFailureCode = keyof typeof deliveryFailureMessages;
