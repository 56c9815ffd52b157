export const timeErrors = {
  shift_overlap: {
    status: 409,
    message: 'These times overlap another shift of the same person.',
  },
  shift_open: { status: 409, message: 'A shift can be approved once it has ended.' },
  time_changed: {
    status: 409,
    message: 'Some of this time changed after you saw it. Review it and approve again.',
  },
  piece_kind_archived: {
    status: 409,
    message: 'The office no longer pays for that kind of piece work. Choose another.',
  },
  piece_entry_approved: {
    status: 409,
    message: 'This piece work is already approved. Ask the office to change it.',
  },
} as const;

export const timeFieldErrors = {
  before_clock_in: 'The end cannot be before the start.',
  time_in_future: 'This time has not come yet.',
  work_date_in_future: 'Choose today or an earlier day.',
  before_range_start: 'Choose the first day or a later one.',
  range_too_long: 'Export at most {{limit}} days at a time.',
} as const;
