export const wellTestErrors = {
  pump_still_running: { status: 409, message: 'Stop the pump first.' },
  flow_test_not_finished: { status: 409, message: 'Finish the test before sharing its report.' },
} as const;

export const wellTestFieldErrors = {
  reading_empty: 'Enter at least one measurement.',
  reading_in_future: 'Choose today or an earlier day.',
  beyond_timer: 'The timer has only reached {{limit}} min.',
  before_last_measurement: 'A measurement was logged at {{limit}} min.',
  below_pumping_level: 'This cannot be deeper than a pumping level ({{limit}} ft).',
} as const;
