const duplicateSerialMessage = 'This serial is already installed in this well.';

export const equipmentErrors = {
  duplicate_serial: { status: 409, message: duplicateSerialMessage },
  job_at_other_well: { status: 409, message: 'That job is for another well. Choose another job.' },
} as const;

export const equipmentFieldErrors = {
  duplicate_serial: duplicateSerialMessage,
  before_install_date: 'This cannot be before the day it was installed.',
} as const;
